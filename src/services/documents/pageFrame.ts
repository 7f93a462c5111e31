import Mustache from 'mustache';
import type { SellerDetails } from '../../domain/business';
import { i18n } from '../../i18n/i18n';
import { buildPageNumberStyles } from './pageNumbers';
import { PAGE_PARTIALS } from './pagePartials';
import { buildPageStyles } from './pageStyles';

export interface Stamp {
  label: string;
  tone: 'positive' | 'negative' | 'neutral';
}

export interface PageFrame {
  title: string;
  subtitle: string;
  seller: Pick<SellerDetails, 'name' | 'brandColor'>;
  /** From `readLogoUri`. The seller's name replaces a missing logo. */
  logoUri: string | null;
  stamp?: Stamp | null;
  footer?: string | null;
}

interface PageBody {
  /** A constant Mustache template. User text belongs in `view`, which is escaped. */
  template: string;
  /** Constant CSS, added to the shared styles. */
  styles?: string;
  /** Values that are formatted and translated already. */
  view: object;
}

// Android prints with scripts and file access enabled; the policy blocks both.
const FRAME_TEMPLATE = `<!DOCTYPE html>
<html lang="{{language}}">
<head>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; img-src data:; style-src 'unsafe-inline'">
<title>{{frame.title}} {{frame.subtitle}}</title>
<style>{{{styleSheet}}}</style>
</head>
<body>
{{#frame}}
<header class="columns">
  <div>
    {{#logoUri}}<img class="logo" src="{{logoUri}}" alt="{{seller.name}}">{{/logoUri}}
    {{^logoUri}}<p class="wordmark user-text">{{seller.name}}</p>{{/logoUri}}
  </div>
  <div class="heading">
    <h1>{{title}}</h1>
    <p class="subtitle">{{subtitle}}</p>
    {{#stamp}}<p class="stamp {{tone}}">{{label}}</p>{{/stamp}}
  </div>
</header>
{{/frame}}
{{> body}}
{{#frame.footer}}<footer class="user-text">{{.}}</footer>{{/frame.footer}}
</body>
</html>`;

/** A complete HTML document that loads nothing from outside itself. */
export function renderPage(frame: PageFrame, body: PageBody): string {
  const styleSheet =
    buildPageStyles(frame.seller.brandColor) +
    buildPageNumberStyles(`${frame.title} · ${frame.subtitle}`) +
    (body.styles ?? '');
  return Mustache.render(
    FRAME_TEMPLATE,
    { ...body.view, frame, styleSheet, language: i18n.language },
    { ...PAGE_PARTIALS, body: body.template },
  );
}
