import type { CompanionDto } from '@travel-booking/contract';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useHandOff } from '../../hooks/trips/use-hand-off';
import { APP_STORES, isAppInstalled } from '../../services/device/outside-apps';
import { Button, Column, Sheet, Text } from '../ui';
import { ActionTile } from './action-tile';

/** Hands the booking to the resort's app, or explains that it must be installed first. */
export function CompanionButton({
  companion,
}: {
  companion: CompanionDto;
}): ReactElement {
  const { t } = useTranslation();
  const { open } = useHandOff();
  const [explaining, setExplaining] = useState(false);
  const handOff = async (): Promise<void> => {
    if (await isAppInstalled(companion.link)) open(companion.link);
    else setExplaining(true);
  };
  return (
    <>
      <ActionTile
        icon="palm-tree"
        label={t('trips.companion.open')}
        onPress={handOff}
      />
      <Sheet
        visible={explaining}
        title={t('trips.companion.installFirst')}
        onClose={() => setExplaining(false)}
      >
        <Column gap="lg">
          <Text>{t('trips.companion.explanation')}</Text>
          {APP_STORES.map((store) => (
            <Button
              key={store}
              icon="open-in-new"
              label={t(`trips.companion.${store}`)}
              onPress={() => open(companion[`${store}StoreUrl`])}
            />
          ))}
        </Column>
      </Sheet>
    </>
  );
}
