import type { Source } from '@vieiro/common/api/types';

export type Credit = Pick<Source, 'name' | 'credit' | 'url'> &
  Partial<Pick<Source, 'licence' | 'date'>>;

export const WEATHER_CREDITS: Credit[] = [
  { name: 'MeteoGalicia', credit: 'Xunta de Galicia', url: 'https://www.meteogalicia.gal' },
];

export const DESIGN_CREDITS: Credit[] = [
  {
    name: 'Comfortaa',
    credit: '© The Comfortaa Project Authors',
    licence: 'SIL Open Font License 1.1',
    url: 'https://github.com/alexeiva/comfortaa',
  },
  { name: 'Lucide', credit: '© Lucide Contributors', licence: 'ISC', url: 'https://lucide.dev' },
];
