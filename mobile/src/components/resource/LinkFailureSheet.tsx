import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { ResourceLinks } from '../../hooks/explore/useResourceLinks';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Sheet } from '../common/Sheet';

/** Shows the number, position or address that the phone could not open, ready to copy. */
export function LinkFailureSheet({ links }: { links: ResourceLinks }): ReactNode {
  const { t } = useTranslation('resource');
  return (
    <Sheet
      title={t('linkFailure.title')}
      isVisible={links.failedTarget !== null}
      onClose={links.clearFailure}
    >
      <Card>
        <AppText
          selectable
          isCentered
          variant="figure"
          maxFontSizeMultiplier={1.2}
          style={styles.target}
        >
          {links.failedTarget}
        </AppText>
      </Card>
      <AppText color="textMuted">{t('linkFailure.text')}</AppText>
    </Sheet>
  );
}

const styles = StyleSheet.create({ target: { fontSize: 24, lineHeight: 32 } });
