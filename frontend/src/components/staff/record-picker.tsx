import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  type RecordSource,
  rememberRecord,
  useStaffList,
  useStaffRecord,
} from '../../hooks/staff/use-staff-records';
import type {
  ListParams,
  StaffSource,
} from '../../services/staff/staff-service';
import {
  type Bound,
  Button,
  Column,
  ErrorBanner,
  type FieldFrameProps,
  PickerButton,
  QueryState,
  RowSkeletons,
  Sheet,
  Text,
  useField,
} from '../ui';
import { SearchBox, useSearchText } from './list-tools';
import { RecordRow } from './record-row';
import type { RecordLabel } from './record-text';

interface RecordChoices<Item> {
  source: StaffSource<Item>;
  params?: ListParams;
  describe: (item: Item) => RecordLabel;
  /** Says where to make one when there is nothing to choose. */
  emptyHint?: string;
  /** Ids that are not offered. */
  taken?: string[];
}

interface RecordSheetProps<Item> extends RecordChoices<Item> {
  title: string;
  filters?: ReactNode;
  onPick: (item: Item) => void;
  onClear?: () => void;
  onClose: () => void;
}

/** A searchable list in a sheet. Draw it only while it is open. */
export function RecordSheet<Item extends { id: string }>({
  title,
  source,
  params,
  describe,
  taken = [],
  filters,
  emptyHint,
  onPick,
  onClear,
  onClose,
}: RecordSheetProps<Item>): ReactElement {
  const { t } = useTranslation();
  const { text, setText, q } = useSearchText();
  const query = useStaffList(source, { ...params, q });
  const items = (query.data?.pages ?? [])
    .flatMap((page) => page.items)
    .filter(({ id }) => !taken.includes(id));
  const { fetchNextPage } = query;
  // Whole pages may hold only what is taken.
  const needsMore =
    items.length === 0 &&
    query.hasNextPage &&
    !query.isFetching &&
    !query.isError;
  useEffect(() => {
    if (needsMore) void fetchNextPage();
  }, [needsMore, fetchNextPage, query.data]);
  const closing = (act: () => void) => (): void => {
    onClose();
    act();
  };
  return (
    <Sheet
      visible
      tall
      title={title}
      onClose={onClose}
      footer={
        onClear && (
          <Button
            variant="outline"
            label={t('common.clear')}
            onPress={closing(onClear)}
          />
        )
      }
    >
      <Column>
        <SearchBox label={t('common.search')} value={text} onChange={setText} />
        {filters}
        <QueryState query={query} skeleton={<RowSkeletons />}>
          {() => (
            <Column gap="none">
              {items.map((item) => (
                <RecordRow
                  key={item.id}
                  {...describe(item)}
                  onPress={closing(() => onPick(item))}
                />
              ))}
              {items.length === 0 && !query.hasNextPage && (
                <Text color="secondaryText">
                  {(!q && emptyHint) || t('staff.list.noMatch')}
                </Text>
              )}
            </Column>
          )}
        </QueryState>
        {query.isFetchNextPageError && <ErrorBanner error={query.error} />}
        {query.hasNextPage && (
          <Button
            variant="link"
            label={t('staff.list.more')}
            busy={query.isFetchingNextPage}
            onPress={() => void query.fetchNextPage()}
          />
        )}
      </Column>
    </Sheet>
  );
}

export interface RecordPickerProps<Item>
  extends RecordChoices<Item>, FieldFrameProps {
  source: StaffSource<Item> & RecordSource<Item>;
  value: string | null | undefined;
  onChange: (item: Item | null) => void;
  /** The choice may be left empty. */
  clearable?: boolean;
}

/** Chooses one record from a list too long to load whole. */
export function RecordPicker<Item extends { id: string }>({
  label,
  hint,
  error,
  value,
  onChange,
  clearable,
  ...choices
}: RecordPickerProps<Item>): ReactElement {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const chosen = useStaffRecord(choices.source, value);
  const pick = (item: Item): void => {
    rememberRecord(choices.source, item);
    onChange(item);
  };
  const unloaded = t(chosen.isError ? 'common.loadFailed' : 'common.loading');
  return (
    <>
      <PickerButton
        label={label}
        hint={hint}
        error={error}
        text={chosen.data && choices.describe(chosen.data).title}
        placeholder={value ? unloaded : t('common.choose')}
        onPress={() => setOpen(true)}
      />
      {open && (
        <RecordSheet
          {...choices}
          title={label}
          onPick={pick}
          onClear={clearable && value ? () => onChange(null) : undefined}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}

type RecordFieldProps<Values extends FieldValues, Item> = Bound<Values> &
  Omit<RecordPickerProps<Item>, 'value' | 'onChange' | 'error'> & {
    onPicked?: (item: Item | null) => void;
  };

/** A form field that holds a record's id. */
export function RecordField<
  Values extends FieldValues,
  Item extends { id: string },
>({
  control,
  name,
  onPicked,
  ...props
}: RecordFieldProps<Values, Item>): ReactElement {
  const { value, onChange, error } = useField({ control, name });
  const pick = (item: Item | null): void => {
    onChange(item?.id ?? null);
    if ((item?.id ?? null) !== value) onPicked?.(item);
  };
  return (
    <RecordPicker {...props} value={value} error={error} onChange={pick} />
  );
}
