"""Writes the content of files to the database and counts what changed."""

from collections import defaultdict
from collections.abc import Sequence

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from vieiro.importers.formats import FileContent
from vieiro.importers.schemas import FileReport
from vieiro.resources.models import RecordRow
from vieiro.resources.rebuilding import Clusters
from vieiro.resources.records import RecordChanges, retire_records, store_records
from vieiro.resources.schemas import Dataset

# A file that lacks more than this share of the stored rows is a part of the dataset.
MAX_RETIRED_SHARE = 0.1

# The report of the file that added each record, by dataset id and key.
AddedRecords = dict[tuple[str, str], FileReport]


def store_reference_rows(session: Session, content: FileContent) -> None:
    # Holding the stored rows keeps them in the identity map, where `merge` finds them.
    models = {type(row) for row in content.reference_rows if len(content.reference_rows) > 1}
    stored_rows = [session.scalars(select(model)).all() for model in models]
    with session.no_autoflush:
        for row in content.reference_rows:
            merged_row = session.merge(row)
            if merged_row in session.new:
                content.report.added_count += 1
            elif session.is_modified(merged_row):
                content.report.updated_count += 1
            else:
                content.report.unchanged_count += 1
    session.flush()
    stored_rows.clear()


def store_datasets(session: Session, contents: Sequence[FileContent]) -> AddedRecords:
    """Store the places of `contents`. The files of one dataset count as one edition."""
    contents_by_dataset: defaultdict[Dataset, list[FileContent]] = defaultdict(list)
    for content in contents:
        if content.format and content.format.dataset:
            contents_by_dataset[content.format.dataset].append(content)
    added_records: AddedRecords = {}
    for dataset, dataset_contents in contents_by_dataset.items():
        added_records |= _store_dataset(session, dataset, dataset_contents)
    return added_records


def count_merged_records(added_records: AddedRecords, clusters: Clusters) -> None:
    """Count as merged each added record but the one that created its resource."""
    for cluster in clusters.values():
        keys = [(item.dataset_id, item.key) for item in cluster]
        reports = [added_records[key] for key in keys if key in added_records]
        for report in reports[1:] if len(reports) == len(cluster) else reports:
            report.merged_count += 1


def _store_dataset(session: Session, dataset: Dataset, contents: list[FileContent]) -> AddedRecords:
    contents = sorted(contents, key=lambda item: item.source.date if item.source else 0)
    newest = contents[-1]
    stored_date = session.scalar(
        select(func.max(RecordRow.date)).where(RecordRow.dataset_id == dataset.id)
    )
    if newest.stated_date and stored_date and newest.stated_date < stored_date:
        for content in contents:
            content.report.ignored_count += len(content.records)
            content.report.warnings.append(
                f"the file is older than the imported data of {stored_date} and was not stored"
            )
        return {}

    entries = {record.key: (record, item.report) for item in contents for record in item.records}
    changes = store_records(session, dataset, (record for record, _ in entries.values()))
    for content in contents:
        own_keys = {record.key for record in content.records if entries[record.key][0] is record}
        report = content.report
        report.added_count = len(own_keys & changes.added_keys)
        report.updated_count = len(own_keys & changes.updated_keys)
        report.unchanged_count = len(content.records) - report.added_count - report.updated_count

    absent_keys = changes.absent_keys.difference(*(item.rejected_keys for item in contents))
    if absent_keys and newest.format and newest.format.lists_every_place:
        has_later_date = bool(
            newest.stated_date and stored_date and newest.stated_date > stored_date
        )
        if _is_whole_new_edition(contents, changes, len(entries), has_later_date):
            retire_records(session, dataset, absent_keys)
            newest.report.retired_count = len(absent_keys)
        else:
            newest.report.warnings.append(
                f"{len(absent_keys)} stored rows are not in the file and were kept, because it "
                "may be only a part of the dataset"
            )
    return {(dataset.id, key): entries[key][1] for key in changes.added_keys}


def _is_whole_new_edition(
    contents: list[FileContent], changes: RecordChanges, record_count: int, has_later_date: bool
) -> bool:
    """A cut or filtered copy of the stored edition has no later date and no new value."""
    stored_count = record_count - len(changes.added_keys) + len(changes.absent_keys)
    has_new_values = bool(changes.added_keys or changes.updated_keys)
    return (
        (has_later_date if contents[-1].stated_date else has_new_values)
        and len(changes.absent_keys) <= MAX_RETIRED_SHARE * stored_count
        and not any(content.has_unidentified_rows for content in contents)
    )
