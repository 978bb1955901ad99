import { useNavigation } from '@react-navigation/native';
import type { Resource } from '@vieiro/common/api/types';
import { toMadridTime } from '@vieiro/common/time/madrid';
import Flag from 'lucide-react-native/icons/flag';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSources } from '../../hooks/content/useSources';
import { useFormat } from '../../hooks/format/useFormat';
import { AppText, SUPPORTING_MAX_FONT_SCALE } from '../common/AppText';
import { Button } from '../common/Button';

/** Where the record comes from, how old it is, and the way to correct it. */
export function ResourceFooter({
  resource,
  name,
}: {
  resource: Resource;
  name: string;
}): ReactNode {
  const { t } = useTranslation('resource');
  const navigation = useNavigation();
  const { formatDateWithYear } = useFormat();
  const sources = useSources().filter(({ id }) => resource.sourceIds.includes(id));
  const credits = [...new Set(sources.map((source) => source.credit))].join('; ');
  const updateDate = toMadridTime(Date.parse(resource.updatedAt)).date;
  const lines = [
    credits && t('footer.source', { credits }),
    t('footer.updated', { date: formatDateWithYear(updateDate) }),
    resource.priceDate && t('footer.priceDate', { date: formatDateWithYear(resource.priceDate) }),
  ];
  return (
    <View>
      <AppText
        variant="caption"
        color="textMuted"
        maxFontSizeMultiplier={SUPPORTING_MAX_FONT_SCALE}
      >
        {lines.filter(Boolean).join('\n')}
      </AppText>
      <Button
        variant="link"
        Icon={Flag}
        style={styles.reportButton}
        label={t('footer.report')}
        onPress={() =>
          navigation.navigate('Feedback', { resourceId: resource.id, resourceName: name })
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({ reportButton: { alignSelf: 'flex-start' } });
