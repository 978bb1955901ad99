import { RADIUS, SPACING } from '@vieiro/common/tokens';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useResourceLinks } from '../../hooks/explore/useResourceLinks';
import { useAppRelease } from '../../hooks/live/useAppRelease';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { updateSettings } from '../../store/settingsSlice';
import { defineStyles } from '../../styles/theme';
import { isNewerVersion } from '../../utils/isNewerVersion';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { IconButton } from '../common/IconButton';
import { LinkFailureSheet } from '../resource/LinkFailureSheet';

/** A dismissed release stays dismissed. A guide too new for this app is announced on each launch. */
export function UpdateBanner(): ReactNode {
  const { t } = useTranslation(['more', 'common']);
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const links = useResourceLinks();
  const release = useAppRelease();
  const lastVersionSeen = useAppSelector((state) => state.settings.lastVersionSeen);
  const contentFailure = useAppSelector((state) => state.contentUpdate.failure);
  const [isSchemaDismissed, setIsSchemaDismissed] = useState(false);
  const isSchemaTooNew = contentFailure === 'unsupportedSchema' && !isSchemaDismissed;
  const isUnseen = release?.isNewer && isNewerVersion(release.version, lastVersionSeen ?? '0');
  if (!isUnseen && !isSchemaTooNew) return null;

  function dismissBanner(): void {
    if (isSchemaTooNew) setIsSchemaDismissed(true);
    if (release) dispatch(updateSettings({ lastVersionSeen: release.version }));
  }

  return (
    <View aria-live="polite" style={styles.banner}>
      <View style={styles.texts}>
        <AppText variant="secondaryStrong">{t('update.title')}</AppText>
        <AppText variant="secondary">
          {isSchemaTooNew
            ? t('common:failure.unsupportedSchema')
            : t('update.text', { version: release?.version })}
        </AppText>
        {release && (
          <Button
            role="link"
            variant="link"
            label={t('update.openStore')}
            onPress={() => links.openWebsite(release.storeUrl)}
            style={styles.link}
          />
        )}
      </View>
      <IconButton Icon={X} label={t('update.dismiss')} onPress={dismissBanner} />
      <LinkFailureSheet links={links} />
    </View>
  );
}

const useStyles = defineStyles((colors) => ({
  banner: { flexDirection: 'row', borderRadius: RADIUS.card, backgroundColor: colors.accentSoft },
  texts: { flex: 1, gap: 2, paddingLeft: SPACING.lg, paddingVertical: SPACING.md },
  link: { alignSelf: 'flex-start', marginTop: -SPACING.xs, marginBottom: -SPACING.md },
}));
