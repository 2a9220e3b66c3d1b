import {
  StackActions,
  useNavigation,
  useRoute,
} from '@react-navigation/native';
import type { StaffRecordDto } from '@travel-booking/contract';
import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { IconName } from '../../ui';
import type { Link } from '../links';
import { NEW_RECORD, RecordForm, type RecordFormProps } from '../record-form';
import { RecordList, type RecordListProps } from '../record-list';
import { RecordRow, type RecordRowProps } from '../record-row';

/** Each kind's words are at `staff.<kind>`. */
const ICONS = {
  accommodation: 'bed-outline',
  area: 'home-city-outline',
  coupon: 'ticket-percent-outline',
  destination: 'map-marker-outline',
  leg: 'train',
  product: 'bag-suitcase-outline',
  roomPlan: 'bed-king-outline',
} satisfies Record<string, IconName>;

type CatalogKind = keyof typeof ICONS;

interface CatalogListProps<Item> extends Pick<
  RecordListProps<Item>,
  'subtitle' | 'source' | 'params' | 'filters' | 'onShowAll'
> {
  kind: CatalogKind;
  rowOf: (item: Item) => Omit<RecordRowProps, 'onPress'>;
  /** Given `NEW_RECORD` for a new one. */
  onOpen: (id: string) => void;
}

export function CatalogList<Item extends { id: string }>({
  kind,
  rowOf,
  onOpen,
  ...list
}: CatalogListProps<Item>): ReactElement {
  const { t } = useTranslation();
  return (
    <RecordList
      {...list}
      title={t(`staff.${kind}.list`)}
      searchLabel={t(`staff.${kind}.search`)}
      add={{ label: t(`staff.${kind}.add`), onPress: () => onOpen(NEW_RECORD) }}
      empty={{
        icon: ICONS[kind],
        title: t(`staff.${kind}.none`),
        message: t(`staff.${kind}.noneHint`),
      }}
      renderItem={(item) => (
        <RecordRow {...rowOf(item)} onPress={() => onOpen(item.id)} />
      )}
    />
  );
}

/** An `id` of `NEW_RECORD` opens an empty form, or else the kind of `copy` of the record `copyOf`. */
export type CatalogFormParams = { id: string; copyOf?: string; copy?: string };

/** A way to start a new record from a saved one. */
interface Copy<Input> extends Omit<Link, 'onPress'> {
  changes?: (original: Input, id: string) => Partial<Input>;
}

interface CatalogFormProps<
  Saved extends StaffRecordDto,
  Input extends FieldValues,
> extends Omit<
  RecordFormProps<Saved, Input>,
  'title' | 'id' | 'copyOf' | 'onSaved'
> {
  kind: CatalogKind;
  /** By their names in the address. */
  copies?: Record<string, Copy<Input>>;
}

/** The form of the record that the route names. One with links stays open after a save, since they come next. */
export function CatalogForm<
  Saved extends StaffRecordDto,
  Input extends FieldValues,
>({
  kind,
  copies = {},
  links,
  ...form
}: CatalogFormProps<Saved, Input>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const route = useRoute();
  const { id, copyOf, copy = 'same' } = route.params as CatalogFormParams;
  const copyLinks = (record: Saved): Link[] =>
    Object.entries(copies).map(([name, { label, icon }]) => ({
      label,
      icon,
      onPress: () =>
        navigation.dispatch(
          StackActions.push(route.name, {
            id: NEW_RECORD,
            copyOf: record.id,
            copy: name,
          }),
        ),
    }));
  const showSaved = (saved: Saved): void =>
    navigation.setParams({ id: saved.id, copyOf: undefined, copy: undefined });
  return (
    <RecordForm<Saved, Input>
      {...form}
      title={t(`staff.${kind}.${id === NEW_RECORD ? 'add' : 'heading'}`)}
      id={id}
      copyOf={{ id: copyOf, changes: copies[copy]?.changes }}
      links={links && ((record) => [...links(record), ...copyLinks(record)])}
      onSaved={links && showSaved}
    />
  );
}
