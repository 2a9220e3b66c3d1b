import { useNavigation } from '@react-navigation/native';
import {
  localized,
  ProductInputDto,
  type StaffProductRowDto,
} from '@travel-booking/contract';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FilterChips, Thumbnail } from '../../components/staff';
import { CatalogForm, CatalogList } from '../../components/staff/catalog';
import { ProductTabs } from '../../components/staff/catalog/product-tabs';
import { Badge } from '../../components/ui';
import { useCatalogLabels } from '../../hooks/staff/use-catalog-labels';
import { useFormat, useLocale } from '../../hooks/use-format';
import {
  staffProductRows,
  staffProducts,
} from '../../services/staff/staff-catalog-service';

const BLANK: Partial<ProductInputDto> = {
  ...new ProductInputDto(),
  type: 'stay_rail',
  title: '',
  destinationId: '',
  nights: 1,
};

function SaleBadge({
  product: { published, lastDepartureDate },
}: {
  product: StaffProductRowDto;
}): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  if (!published) return <Badge label={t('staff.product.draft')} />;
  if (!lastDepartureDate)
    return <Badge tone="warning" label={t('staff.product.noDepartures')} />;
  const date = format.date(lastDepartureDate);
  return (
    <Badge tone="success" label={t('staff.product.onSaleUntil', { date })} />
  );
}

export function ProductsScreen(): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const labels = useCatalogLabels();
  const locale = useLocale();
  const [published, setPublished] = useState<'true' | 'false'>();
  return (
    <CatalogList
      kind="product"
      source={staffProductRows}
      params={{ published }}
      filters={
        <FilterChips
          value={published}
          onChange={setPublished}
          options={[
            { value: 'true', label: t('staff.product.published') },
            { value: 'false', label: t('staff.product.draft') },
          ]}
        />
      }
      onShowAll={published && (() => setPublished(undefined))}
      rowOf={(product) => {
        const { title, subtitle } = labels.product(product);
        return {
          title,
          subtitle: `${product.code} · ${localized(product.destination, 'name', locale)} · ${subtitle}`,
          leading: <Thumbnail picture={product.pictureId} />,
          badges: <SaleBadge product={product} />,
        };
      }}
      onOpen={(id) => navigate('StaffProduct', { id })}
    />
  );
}

export function ProductScreen(): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const locale = useLocale();
  return (
    <CatalogForm
      kind="product"
      subtitle={(product) => product && localized(product, 'title', locale)}
      resource={staffProducts}
      dto={ProductInputDto}
      blank={BLANK}
      links={({ id: productId, published }) => [
        {
          label: t('staff.departure.list'),
          icon: 'calendar-month-outline',
          onPress: () => navigate('StaffDepartures', { productId }),
        },
        published && {
          label: t('staff.product.view'),
          icon: 'eye-outline',
          onPress: () => navigate('Product', { productId }),
        },
      ]}
      deletedWithIt={({ departureCount: count }) =>
        count > 0 && t('staff.product.departuresGoToo', { count })
      }
      copies={{
        same: {
          label: t('staff.form.copy'),
          icon: 'content-copy',
          changes: () => ({ published: false, code: null }),
        },
      }}
    >
      {({ form }) => <ProductTabs form={form} />}
    </CatalogForm>
  );
}
