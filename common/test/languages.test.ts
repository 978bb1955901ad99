import { localizeText, selectLanguage } from '../src/languages';

it('falls back to Spanish when the text is blank', () => {
  expect(localizeText({ de: ' ', es: 'Puente', gl: 'Ponte' }, 'de')).toBe('Puente');
});

it('falls back to Galician when Spanish is missing too', () => {
  expect(localizeText({ en: 'Bridge', gl: 'Ponte' }, 'de')).toBe('Ponte');
});

it('selects the first supported device language', () => {
  expect(selectLanguage(['ko-KR', 'pt-BR', 'en-US'])).toBe('pt');
});

it('selects Spanish when no device language is supported', () => {
  expect(selectLanguage(['ko-KR'])).toBe('es');
});
