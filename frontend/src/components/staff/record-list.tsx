import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useDebounced } from '../../hooks/use-debounced';
import { useStaffList } from '../../hooks/use-staff-records';
import type { ListParams, StaffSource } from '../../services/staff-service';
import { colors, sizes, spacing } from '../../styles';
import {
  type Action,
  Button,
  Column,
  EmptyState,
  Icon,
  IconButton,
  type IconName,
  Input,
  PagedList,
  Row,
  Screen,
  Tappable,
  Text,
} from '../ui';

interface SearchBoxProps {
  label: string;
  value: string;
  onChange: (text: string) => void;
}

export function SearchBox({
  label,
  value,
  onChange,
}: SearchBoxProps): ReactElement {
  return (
    <Input
      hideLabel
      label={label}
      placeholder={label}
      icon="magnify"
      value={value}
      onChangeText={onChange}
      maxLength={100}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
    />
  );
}

/** What is typed in a `SearchBox`, and the `q` to send for it once the typing pauses. */
export function useSearchText(): {
  text: string;
  setText: (text: string) => void;
  q: string | undefined;
} {
  const [text, setText] = useState('');
  return { text, setText, q: useDebounced(text.trim()) || undefined };
}

interface RecordRowProps {
  title: string;
  subtitle?: string;
  /** A thumbnail. */
  leading?: ReactNode;
  /** Below the text. */
  badges?: ReactNode;
  /** A short badge: at the right where there is room, and otherwise below. */
  trailing?: ReactNode;
  onPress: () => void;
}

export function RecordRow({
  title,
  subtitle,
  leading,
  badges,
  trailing,
  onPress,
}: RecordRowProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  return (
    <Tappable onPress={onPress} style={styles.row}>
      {leading}
      <Row wrap style={styles.middle}>
        <Column
          gap="none"
          style={[styles.words, { flexBasis: 170 * fontScale }]}
        >
          <Text bold>{title}</Text>
          {subtitle ? (
            <Text variant="small" color="secondaryText">
              {subtitle}
            </Text>
          ) : null}
          {badges ? <View style={styles.badges}>{badges}</View> : null}
        </Column>
        {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
      </Row>
      <Icon name="chevron-right" color="secondaryText" />
    </Tappable>
  );
}

export interface RecordListProps<Item> {
  title: string;
  source: StaffSource<Item>;
  /** Sent with every page, beside `q` and `cursor`. */
  params?: ListParams;
  /** Says what can be searched for. Leave out for a list with no search. */
  searchLabel?: string;
  /** Chips or a summary, which stay in view above the rows. */
  filters?: ReactNode;
  add?: Action;
  empty: { icon: IconName; title: string; message?: string };
  renderItem: (item: Item) => ReactElement;
  keyOf?: (item: Item) => string;
}

/** The whole screen for a searchable, paged list. */
export function RecordList<Item>({
  title,
  source,
  params,
  searchLabel,
  filters,
  add,
  empty,
  renderItem,
  keyOf = (item) => (item as { id: string }).id,
}: RecordListProps<Item>): ReactElement {
  const { t } = useTranslation();
  const { text, setText, q } = useSearchText();
  const query = useStaffList(source, { ...params, q });
  const atDesk = useWindowDimensions().width > sizes.readableWidth;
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
      scroll={false}
      top={tools}
      actions={
        add &&
        !atDesk && (
          <IconButton
            icon="plus"
            color="primary"
            label={add.label}
            onPress={add.onPress}
          />
        )
      }
    >
      <PagedList
        query={query}
        gap="none"
        keyOf={keyOf}
        renderItem={renderItem}
        empty={
          q ? (
            <EmptyState
              icon="magnify"
              title={t('staff.list.noMatch')}
              message={t('staff.list.noMatchHint')}
            />
          ) : (
            <EmptyState {...empty} />
          )
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  tools: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
  search: { flex: 1 },
  middle: { flex: 1, rowGap: spacing.xs },
  words: { flexGrow: 1, flexShrink: 1 },
  trailing: { maxWidth: '100%' },
  badges: { paddingTop: spacing.xs },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 56,
    paddingVertical: spacing.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
});
