import type { LocalizedText } from '@vieiro/common/languages';
import type { ReactNode } from 'react';
import { useLocalizeText } from '../../hooks/format/useLanguage';
import { AppText } from './AppText';
import { Section } from './Section';

/** A titled content text. Renders nothing when the text is missing in every fallback language. */
export function TextSection({ title, text }: { title: string; text: LocalizedText }): ReactNode {
  const localizedText = useLocalizeText()(text);
  if (!localizedText) return null;
  return (
    <Section title={title}>
      <AppText selectable>{localizedText}</AppText>
    </Section>
  );
}
