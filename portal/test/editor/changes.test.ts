import { expect, it } from 'vitest';
import { applyChanges, listChanges } from '../../src/editor/forms/changes';

const BASE = { town: 'Alba', phones: '1', description: { es: 'Uno', de: 'Eins' } };

it('keeps the edits of two editors who changed different fields', () => {
  const ownChanges = listChanges(BASE, { ...BASE, town: 'Brea' });
  expect(applyChanges({ ...BASE, phones: '2' }, ownChanges)).toMatchObject({
    town: 'Brea',
    phones: '2',
  });
});

it('merges a translated field language by language', () => {
  const ownChanges = listChanges(BASE, { ...BASE, description: { es: 'Dos', de: 'Eins' } });
  const otherValues = { ...BASE, description: { es: 'Uno', de: 'Zwei' } };
  expect(applyChanges(otherValues, ownChanges).description).toEqual({ es: 'Dos', de: 'Zwei' });
});

it('keeps the typed text where both editors changed one field', () => {
  const ownChanges = listChanges(BASE, { ...BASE, town: 'Brea' });
  expect(applyChanges({ ...BASE, town: 'Cea' }, ownChanges).town).toBe('Brea');
});
