import type { Schemas } from '@vieiro/common/api/types';
import isEqual from 'fast-deep-equal';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { api, publicApi, readData } from '../../api/client';
import { Card } from '../../components/Card';
import { Page } from '../../components/Page';
import { TextInput } from '../forms/fields';
import { DraftLoader, RecordForm } from '../forms/RecordForm';
import { useRecordForm } from '../forms/useRecordForm';
import { PLATFORM_LABELS } from '../labels';

type AppReleases = Schemas['AppReleases'];
type Platform = keyof AppReleases;
type ReleaseValues = Record<`${Platform}${'Version' | 'StoreUrl'}`, string>;

const PLATFORMS: Platform[] = ['android', 'ios'];
const VERSION_RULE = {
  value: /^\d{1,4}(\.\d{1,4}){1,2}$/,
  message: 'Write two or three numbers, such as 1.4.0.',
};
const STORE_URL_RULE = {
  value: /^https:\/\/\S+$/,
  message: 'Enter an address that starts with https://',
};

function fetchReleases(): Promise<AppReleases> {
  return readData(publicApi.GET('/app-version'));
}

function toReleaseValues({ android, ios }: AppReleases): ReleaseValues {
  return {
    androidVersion: android?.version ?? '',
    androidStoreUrl: android?.storeUrl ?? '',
    iosVersion: ios?.version ?? '',
    iosStoreUrl: ios?.storeUrl ?? '',
  };
}

async function saveReleases(
  values: ReleaseValues,
  storedReleases: AppReleases,
): Promise<AppReleases> {
  for (const platform of PLATFORMS) {
    const version = values[`${platform}Version`];
    const release = version ? { version, storeUrl: values[`${platform}StoreUrl`] } : null;
    const previousRelease = storedReleases[platform] ?? null;
    if (isEqual(release, previousRelease)) continue;
    await api.PUT('/editor/app-releases/{platform}', {
      params: { path: { platform } },
      body: { release, previousRelease },
    });
  }
  return fetchReleases();
}

export function AppVersionPage(): ReactNode {
  return (
    <Page
      title="App version"
      subtitle="Phones with an older app show an update notice that links to the store."
    >
      <DraftLoader kind="appReleases" fetchDraft={fetchReleases}>
        {(releases) => <ReleaseForm initialDraft={releases} />}
      </DraftLoader>
    </Page>
  );
}

function ReleaseForm({ initialDraft }: { initialDraft: AppReleases }): ReactNode {
  const state = useRecordForm({
    initialDraft,
    toValues: toReleaseValues,
    save: saveReleases,
    reload: fetchReleases,
  });
  return (
    <RecordForm state={state} savedText="Phones check when the app starts.">
      {PLATFORMS.map((platform) => (
        <ReleaseFields key={platform} platform={platform} />
      ))}
    </RecordForm>
  );
}

function ReleaseFields({ platform }: { platform: Platform }): ReactNode {
  const version = useWatch<ReleaseValues>({ name: `${platform}Version` });
  return (
    <Card title={PLATFORM_LABELS[platform]}>
      <div className="columns">
        <TextInput
          name={`${platform}Version`}
          hint="Set it once the store offers it. Empty shows no notice."
          rules={{ pattern: VERSION_RULE }}
        />
        <TextInput
          name={`${platform}StoreUrl`}
          type="url"
          placeholder="https://"
          isRequired={Boolean(version)}
          rules={{ pattern: STORE_URL_RULE }}
        />
      </div>
    </Card>
  );
}
