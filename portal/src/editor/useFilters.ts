import { useSearchParams } from 'react-router';

export interface Filters {
  getValue: (name: string) => string;
  /** Returns the value only if it is a key of `choices`. */
  getChoice: <Choice extends string>(
    name: string,
    choices: Record<Choice, unknown>,
  ) => Choice | undefined;
  /** Also returns to the first page. An empty value removes the filter. */
  setValues: (values: Record<string, string>) => void;
  pageIndex: number;
  setPageIndex: (pageIndex: number) => void;
}

/** Keeps a list's filters in the URL, so that they survive a visit to a record and can be shared. */
export function useFilters(): Filters {
  const [searchParams, setSearchParams] = useSearchParams();
  const getValue = (name: string): string => searchParams.get(name) ?? '';

  function replaceParams(values: Record<string, string>, preventScrollReset: boolean): void {
    const entries = Object.entries({ ...Object.fromEntries(searchParams), ...values });
    setSearchParams(
      entries.filter(([, value]) => value),
      { replace: true, preventScrollReset },
    );
  }

  return {
    getValue,
    getChoice: <Choice extends string>(name: string, choices: Record<Choice, unknown>) =>
      (Object.keys(choices) as Choice[]).find((choice) => choice === getValue(name)),
    setValues: (values) => replaceParams({ ...values, page: '' }, true),
    pageIndex: Math.max(parseInt(getValue('page'), 10) || 1, 1) - 1,
    setPageIndex: (pageIndex) => replaceParams({ page: String(pageIndex + 1) }, false),
  };
}
