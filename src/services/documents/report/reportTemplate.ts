import {
  type buildChartView,
  type buildDoughnutView,
  CHART_TEMPLATE,
  DOUGHNUT_TEMPLATE,
} from './chartViews';

export interface ReportRow {
  label: string;
  cells: string[];
  isTotal?: boolean;
  bar?: { percent: number; color: string };
}

/** A titled table, with an optional chart above it or doughnut beside it. */
export interface ReportBlock {
  title: string;
  note?: string;
  chart?: ReturnType<typeof buildChartView>;
  doughnut?: ReturnType<typeof buildDoughnutView>;
  /** One for each cell of a row. */
  headings: string[];
  rows: ReportRow[];
}

export const REPORT_STYLES = `
.page-break { page-break-before: always; }
.insights { display: flex; flex-wrap: wrap; justify-content: space-between; gap: 8pt 16pt; margin-top: 8pt; }
h3 { color: var(--brand-text); font-size: 12pt; letter-spacing: 0; text-transform: none; }
th { padding-top: 0; vertical-align: baseline; }
td { padding-top: 4pt; padding-bottom: 4pt; }
tr { page-break-inside: avoid; }
.block-body { display: flex; align-items: flex-start; gap: 24pt; }
.chart { display: block; width: 100%; margin-top: 6pt; overflow: visible; }
.chart line { stroke: var(--border); stroke-width: 0.5; }
.chart text { fill: var(--muted); font-size: 10px; }
.doughnut { flex: none; width: 96pt; height: 96pt; margin-top: 12pt; }
.basis { margin-top: 6pt; font-size: 8pt; }
.legend { font-size: 8pt; text-align: center; }
.key { display: inline-block; width: 6pt; height: 6pt; margin: 0 3pt 0 10pt; border-radius: 3pt; }
.row-label { display: flex; align-items: center; gap: 12pt; }
.row-label .user-text { flex: 1; }
.track { width: 40%; height: 5pt; border-radius: 3pt; background: var(--inset); }
.track i { display: block; min-width: 5pt; height: 100%; border-radius: 3pt; }
td.number, th.number { min-width: 72pt; }`;

const BLOCK_TEMPLATE = `
{{#chart}}<section class="unbroken"><h3>{{title}}</h3>${CHART_TEMPLATE}</section>{{/chart}}
<section class="unbroken">
  <div class="block-body">
    {{#doughnut}}${DOUGHNUT_TEMPLATE}{{/doughnut}}
    <table>
      <thead><tr>
        <th class="wide">{{#chart}}{{title}}{{/chart}}{{^chart}}<h3>{{title}}</h3>{{/chart}}</th>
        {{#headings}}<th class="number">{{.}}</th>{{/headings}}
      </tr></thead>
      {{#rows}}
      <tr {{#isTotal}}class="total"{{/isTotal}}>
        <td><div class="row-label">
          <span class="user-text">{{label}}</span>
          {{#bar}}<span class="track"><i style="width: {{percent}}%; background: {{color}}"></i></span>{{/bar}}
        </div></td>
        {{#cells}}<td class="number">{{.}}</td>{{/cells}}
      </tr>
      {{/rows}}
    </table>
  </div>
  {{#note}}<p class="muted">{{.}}</p>{{/note}}
</section>`;

export const REPORT_TEMPLATE = `
{{#sections}}
<div {{#isOnNewPage}}class="page-break"{{/isOnNewPage}}>
  {{> summary}}
  <section class="panel insights unbroken">
    {{#insights}}
    <div><h2>{{label}}</h2><p class="party-name">{{value}}</p><p class="muted">{{detail}}</p></div>
    {{/insights}}
  </section>
  <p class="basis muted">{{basisNote}}</p>
  {{#blocks}}${BLOCK_TEMPLATE}{{/blocks}}
</div>
{{/sections}}`;
