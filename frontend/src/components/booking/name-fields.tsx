import { ticketName } from '@travel-booking/contract';
import type { ReactElement } from 'react';
import {
  type Control,
  type FieldPath,
  type FieldValues,
  useWatch,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { nameProblems } from '../../utils/booking/traveller-entry';
import { Fact, Row, TextField } from '../ui';

interface NameFieldsProps<Values extends FieldValues> {
  control: Control<Values>;
  family: FieldPath<Values>;
  given: FieldPath<Values>;
  /** The keyboard's return key was pressed in one of the two. */
  onReturn?: (part: 'family' | 'given') => void;
}

// A keyboard's suggestions must never change the spelling of a name.
const AS_TYPED = {
  autoCapitalize: 'characters',
  autoCorrect: false,
  spellCheck: false,
} as const;

/** Family and given name, with the plain A–Z form that the ticket will carry. */
export function NameFields<Values extends FieldValues>({
  control,
  family,
  given,
  onReturn,
}: NameFieldsProps<Values>): ReactElement {
  const { t } = useTranslation();
  const [familyName, givenName]: string[] = useWatch({
    control,
    name: [family, given],
  });
  const valid =
    Object.keys(nameProblems({ familyName, givenName })).length === 0;
  const onTicket = [familyName, givenName]
    .map(ticketName)
    .filter(Boolean)
    .join('/');
  // Side by side where they fit; stacked on a small phone or with large text.
  const half = {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 140 * useWindowDimensions().fontScale,
  };
  return (
    <>
      <Row wrap gap="md" align="flex-start">
        <View style={half}>
          <TextField
            {...AS_TYPED}
            control={control}
            name={family}
            onSubmitEditing={() => onReturn?.('family')}
            label={t('booking.names.family')}
            placeholder={t('booking.names.familyExample')}
          />
        </View>
        <View style={half}>
          <TextField
            {...AS_TYPED}
            control={control}
            name={given}
            onSubmitEditing={() => onReturn?.('given')}
            label={t('booking.names.given')}
            placeholder={t('booking.names.givenExample')}
          />
        </View>
      </Row>
      <Fact
        icon="ticket-outline"
        text={
          valid
            ? t('booking.names.onTicket', { name: onTicket })
            : t('booking.names.oneName')
        }
      />
    </>
  );
}
