import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useResourceLinks } from '../../hooks/explore/useResourceLinks';
import { useAppRelease } from '../../hooks/live/useAppRelease';
import { useServices } from '../../hooks/useServices';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { LinkFailureSheet } from '../resource/LinkFailureSheet';

/** Keeps the store link within reach after the banner has been dismissed. */
export function AppVersionFooter(): ReactNode {
  const { t } = useTranslation('more');
  const { appVersion } = useServices().device;
  const release = useAppRelease();
  const links = useResourceLinks();
  return (
    <View>
      <AppText variant="secondary" color="textMuted" isCentered>
        {t('version', { version: appVersion })}
      </AppText>
      {release?.isNewer && (
        <Button
          role="link"
          variant="link"
          label={t('update.title')}
          onPress={() => links.openWebsite(release.storeUrl)}
        />
      )}
      <LinkFailureSheet links={links} />
    </View>
  );
}
