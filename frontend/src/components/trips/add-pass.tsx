import {
  parseProblem,
  PASS_MISMATCHES,
  type PassMismatch,
  type TripDto,
  type UnusedPassDto,
} from '@travel-booking/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/use-format';
import { useOpenTicket } from '../../hooks/trips/use-open-ticket';
import { usePassAdder } from '../../hooks/trips/use-own-passes';
import { pickDocument } from '../../services/device/file-picker';
import { pickPhoto } from '../../services/device/photo-library';
import { hasErrorCode, RequestError } from '../../services/request-error';
import {
  Banner,
  Button,
  Column,
  ErrorBanner,
  ListRow,
  Sheet,
  Text,
} from '../ui';

interface AddPassProps {
  trip: TripDto;
  itineraryItemId: string;
}

type Said = Partial<Record<PassMismatch, string>>;

function saidOn(pass: UnusedPassDto): Said {
  return Object.fromEntries(pass.differences.map((fact) => [fact, pass[fact]]));
}

function saidIn({ fields }: RequestError): Said {
  return Object.fromEntries(
    PASS_MISMATCHES.map((fact) => [
      fact,
      fields[fact] && parseProblem(fields[fact]).limit,
    ]),
  );
}

function Differences({
  title,
  said,
}: {
  title: string;
  said: Said;
}): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const shown = { ...said, date: said.date && format.date(said.date) };
  return (
    <Banner tone="warning" title={title}>
      {PASS_MISMATCHES.filter((fact) => shown[fact]).map((fact) => (
        <Text key={fact} variant="small">
          {t(`trips.ownPass.differs.${fact}`, { said: shown[fact] })}
        </Text>
      ))}
      <Text variant="small">{t('trips.ownPass.differsHint')}</Text>
    </Banner>
  );
}

function AddPassSheet({
  trip,
  itineraryItemId,
  onClose,
}: AddPassProps & { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const openTicket = useOpenTicket();
  const { addFrom, addFor, isAdding, error, added } = usePassAdder(
    trip.id,
    itineraryItemId,
  );
  const isUnnamed = hasErrorCode(error, 'pass_unnamed');
  const mismatch =
    error instanceof RequestError && error.code === 'pass_mismatch' && error;
  const footer = (
    <>
      {added && (
        <Button
          icon="barcode-scan"
          label={t('trips.checkIn.barcode')}
          onPress={() => {
            onClose();
            openTicket(added.items[0]);
          }}
        />
      )}
      <Button
        variant={added || isUnnamed ? 'outline' : 'primary'}
        icon="file-upload-outline"
        label={t('trips.ownPass.file')}
        busy={isAdding}
        onPress={() => addFrom(pickDocument)}
      />
      <Button
        variant="outline"
        icon="image-outline"
        label={t('trips.ownPass.photo')}
        disabled={isAdding}
        onPress={() => addFrom(pickPhoto)}
      />
    </>
  );
  return (
    <Sheet
      visible
      title={t('trips.ownPass.add')}
      onClose={onClose}
      footer={footer}
    >
      {!added && !error && (
        <Text color="secondaryText">{t('trips.ownPass.hint')}</Text>
      )}
      {added && (
        <Banner
          tone="success"
          title={t('trips.ownPass.added', {
            names: [
              ...new Set(added.items.map(({ travellerName }) => travellerName)),
            ].join(', '),
          })}
        />
      )}
      {added?.unused.map((pass, index) => (
        <Differences
          key={index}
          title={t('trips.ownPass.unused', { name: pass.name })}
          said={saidOn(pass)}
        />
      ))}
      {mismatch && (
        <Differences
          title={t('trips.ownPass.mismatch')}
          said={saidIn(mismatch)}
        />
      )}
      {isUnnamed && (
        <Column gap="none">
          <Text bold>{t('trips.ownPass.whose')}</Text>
          <Text variant="small" color="secondaryText">
            {t('trips.ownPass.whoseHint')}
          </Text>
          {trip.travellers.map(({ id, nameLatin }) => (
            <ListRow
              key={id}
              icon="account-outline"
              title={nameLatin}
              onPress={() => addFor(id)}
            />
          ))}
        </Column>
      )}
      {error && !mismatch && !isUnnamed && (
        <ErrorBanner error={error} area="trips" />
      )}
    </Sheet>
  );
}

/** Takes in the boarding pass that online check-in gave the traveller. */
export function AddPass(props: AddPassProps): ReactElement {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  return (
    <>
      <Button
        compact
        variant="link"
        icon="plus"
        label={t('trips.ownPass.add')}
        onPress={() => setOpen(true)}
      />
      {open && <AddPassSheet {...props} onClose={() => setOpen(false)} />}
    </>
  );
}
