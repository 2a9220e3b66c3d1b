import { StackActions, useNavigation } from '@react-navigation/native';
import {
  localized,
  ProductInputDto,
  type StaffProductRowDto,
} from '@travel-booking/contract';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  NEW_RECORD,
  RecordForm,
  RecordList,
  RecordRow,
} from '../../components/staff';
import { Thumbnail } from '../../components/staff/catalog/catalog-fields';
import { Links } from '../../components/staff/links';
import { ProductTabs } from '../../components/staff/catalog/product-tabs';
import { Badge, ChipGroup, Text } from '../../components/ui';
import { useCatalogLabels } from '../../hooks/use-catalog-labels';
import { useFormat, useLocale } from '../../hooks/use-format';
import { useParams } from '../../hooks/use-navigation';
import {
  staffProductRows,
  staffProducts,
} from '../../services/staff-catalog-service';

const BLANK: Partial<ProductInputDto> = {
  ...new ProductInputDto(),
  type: 'stay_rail',
  title: '',
  destinationId: '',
  nights: 1,
};

function ProductRow({
  product,
}: {
  product: StaffProductRowDto;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const { title, subtitle } = useCatalogLabels().product(product);
  const { published, lastDepartureDate } = product;
  return (
    <RecordRow
      title={title}
      subtitle={`${localized(product.destination, 'name', useLocale())} · ${subtitle}`}
      leading={<Thumbnail pictureId={product.pictureId} />}
      badges={
        published && lastDepartureDate ? (
          <Badge
            tone="success"
            label={t('staff.product.onSaleUntil', {
              date: format.date(lastDepartureDate),
            })}
          />
        ) : (
          <Badge
            tone={published ? 'warning' : 'neutral'}
            label={t(
              published ? 'staff.product.noDepartures' : 'staff.product.draft',
            )}
          />
        )
      }
      onPress={() => navigation.navigate('StaffProduct', { id: product.id })}
    />
  );
}

export function ProductsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [published, setPublished] = useState<string | undefined>();
  return (
    <RecordList
      title={t('staff.menu.StaffProducts.title')}
      source={staffProductRows}
      params={{ published }}
      searchLabel={t('staff.product.search')}
      add={{
        label: t('staff.product.add'),
        onPress: () => navigation.navigate('StaffProduct', { id: NEW_RECORD }),
      }}
      filters={
        <ChipGroup
          label={t('staff.list.filter')}
          value={published ?? ''}
          onChange={(value) => setPublished(value || undefined)}
          options={[
            { value: '', label: t('staff.list.all') },
            { value: 'true', label: t('staff.product.published') },
            { value: 'false', label: t('staff.product.draft') },
          ]}
        />
      }
      empty={{
        icon: 'bag-suitcase-outline',
        title: t('staff.product.none'),
        message: t('staff.product.noneHint'),
      }}
      renderItem={(product) => <ProductRow product={product} />}
    />
  );
}

export function ProductScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const locale = useLocale();
  const { id, copyOf } = useParams<'StaffProduct'>();
  return (
    <RecordForm
      title={t(id === NEW_RECORD ? 'staff.product.add' : 'staff.product.title')}
      id={id}
      copyOf={{ id: copyOf, changes: { published: false } }}
      resource={staffProducts}
      dto={ProductInputDto}
      blank={BLANK}
      onSaved={(saved) =>
        navigation.setParams({ id: saved.id, copyOf: undefined })
      }
    >
      {({ form, record }) => (
        <>
          {record && (
            <Text color="secondaryText">
              {localized(record, 'title', locale)}
            </Text>
          )}
          {record && (
            <Links
              links={[
                {
                  label: t('staff.departure.list'),
                  icon: 'calendar-month-outline',
                  onPress: () =>
                    navigation.navigate('StaffDepartures', {
                      productId: record.id,
                    }),
                },
                record.published && {
                  label: t('staff.product.view'),
                  icon: 'eye-outline',
                  onPress: () =>
                    navigation.navigate('Product', { productId: record.id }),
                },
                {
                  label: t('staff.form.copy'),
                  icon: 'content-copy',
                  onPress: () =>
                    navigation.dispatch(
                      StackActions.push('StaffProduct', {
                        id: NEW_RECORD,
                        copyOf: record.id,
                      }),
                    ),
                },
              ]}
            />
          )}
          <ProductTabs form={form} />
        </>
      )}
    </RecordForm>
  );
}
