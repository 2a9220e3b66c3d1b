import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useStaffList } from '../../hooks/staff/use-staff-records';
import { useHasTableWidth } from '../../hooks/staff/use-table-width';
import type {
  ListParams,
  StaffSource,
} from '../../services/staff/staff-service';
import { sizes, spacing } from '../../styles';
import {
  type Action,
  Button,
  Column,
  EmptyState,
  IconButton,
  type IconName,
  PagedList,
  Row,
  RowSkeletons,
  Screen,
} from '../ui';
import { SearchBox, useSearchText } from './list-tools';
import { InColumns } from './record-row';

export interface RecordListProps<Item> {
  title: string;
  /** Whose records these are. */
  subtitle?: string;
  source: StaffSource<Item>;
  /** Sent with every page, beside `q` and `cursor`. */
  params?: ListParams;
  /** Says what can be searched for. Leave out for a list with no search. */
  searchLabel?: string;
  /** What the search box starts with. */
  firstSearch?: string;
  /** Stay in view above the rows. */
  filters?: ReactNode;
  /** Given while a filter hides some rows. */
  onShowAll?: false | (() => void);
  /** Scrolls away with the rows. */
  header?: ReactElement;
  add?: Action;
  empty: { icon: IconName; title: string; message?: string };
  renderItem: (item: Item) => ReactElement;
  keyOf?: (item: Item) => string;
}

/** The whole screen for a searchable, paged list. */
export function RecordList<Item>({
  title,
  subtitle,
  source,
  params,
  searchLabel,
  firstSearch,
  filters,
  onShowAll,
  add,
  empty,
  keyOf = (item) => (item as { id: string }).id,
  ...list
}: RecordListProps<Item>): ReactElement {
  const { t } = useTranslation();
  const { text, setText, q } = useSearchText(firstSearch);
  const query = useStaffList(source, { ...params, q });
  const atDesk = useWindowDimensions().width > sizes.readableWidth;
  const showAll = (): void => {
    setText('');
    if (onShowAll) onShowAll();
  };
  const tools = (searchLabel || (add && atDesk) || filters) && (
    <Column gap="sm" style={styles.tools}>
      <Row justify="flex-end">
        {searchLabel ? (
          <View style={styles.search}>
            <SearchBox label={searchLabel} value={text} onChange={setText} />
          </View>
        ) : null}
        {add && atDesk && <Button {...add} icon="plus" variant="secondary" />}
      </Row>
      {filters}
    </Column>
  );
  return (
    <Screen
      title={title}
      subtitle={subtitle}
      wide
      scroll={false}
      top={tools}
      actions={
        add && !atDesk && <IconButton {...add} icon="plus" color="primary" />
      }
    >
      <InColumns value={useHasTableWidth()}>
        <PagedList
          {...list}
          query={query}
          gap="none"
          skeleton={<RowSkeletons />}
          keyOf={keyOf}
          empty={
            q || onShowAll ? (
              <EmptyState
                icon="magnify"
                title={t('staff.list.noMatch')}
                message={q && t('staff.list.noMatchHint')}
                action={{ label: t('staff.list.showAll'), onPress: showAll }}
              />
            ) : (
              <EmptyState {...empty} action={atDesk ? undefined : add} />
            )
          }
        />
      </InColumns>
    </Screen>
  );
}

const styles = StyleSheet.create({
  tools: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
  search: { flex: 1 },
});
