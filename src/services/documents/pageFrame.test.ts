import { renderPage } from './pageFrame';

function renderWithBrand(brandColor, text = 'Text') {
  return renderPage(
    {
      title: text,
      subtitle: text,
      seller: { name: text, brandColor },
      logoUri: text,
      footer: text,
    },
    { template: '<p>{{text}}</p>', view: { text } },
  );
}

test.each([
  ['#15803D', '#FFFFFF'],
  ['#767676', '#FFFFFF'],
  ['#777777', '#000000'],
  ['#FACC15', '#000000'],
])('text on the brand color %s is %s', (brandColor, expected) => {
  expect(renderWithBrand(brandColor)).toContain(`--on-brand: ${expected}`);
});

test('a brand color that is not a hex value is rejected', () => {
  expect(() => renderWithBrand('red</style>')).toThrow('invalidColor');
});

test('markup in any value is escaped', () => {
  expect(renderWithBrand('#15803D', '"><b>')).not.toContain('<b>');
});

test('template syntax in a value stays text', () => {
  expect(renderWithBrand('#15803D', '{{language}}')).toContain(
    '<p>{{language}}</p>',
  );
});
