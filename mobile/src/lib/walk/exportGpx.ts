import { buildGpx, buildGpxFileName, GPX_MIME_TYPE } from '@vieiro/common/walk/gpx';
import type { GpxDocument } from '@vieiro/common/walk/gpx';
import { strToU8 } from 'fflate';
import type { Services } from '../../native/services';
import { getContentList } from '../../offline/contentLists';
import type { LoadedWalk } from './loadWalk';

const EXPORT_DIRECTORY = 'exports';
const TRACK_SOURCE_ID = 'cnig';

/** Writes the walk as a GPX file, in place of the previous export, and opens the share sheet. */
export async function exportGpx(
  { database, files, share }: Services,
  { days, routeStages }: LoadedWalk,
  names: Pick<GpxDocument, 'name' | 'formatDayName'>,
): Promise<void> {
  const hasSurveyedTrack = routeStages.some((stage) => stage.trackQuality === 'surveyed');
  const sources = hasSurveyedTrack ? await getContentList(database, 'sources') : [];
  const credits = sources.filter(({ id }) => id === TRACK_SOURCE_ID).map(({ credit }) => credit);
  const path = `${EXPORT_DIRECTORY}/${buildGpxFileName(names.name)}`;
  await files.remove(EXPORT_DIRECTORY);
  await files.writeBytes(path, strToU8(buildGpx({ ...names, days, credits })));
  await share.shareFile(path, GPX_MIME_TYPE);
}
