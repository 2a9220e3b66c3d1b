import type { ProductRoomPlanDto } from '@travel-booking/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useCatalogText } from '../../../hooks/use-catalog-text';
import { colors, radius, spacing } from '../../../styles';
import {
  Badge,
  Column,
  Fact,
  Icon,
  Picture,
  Row,
  Tappable,
  Text,
} from '../../ui';
import { PriceDifference } from '../price-difference';
import { areFewRooms } from '../seats-left';

const MAX_PICTURES = 3;
const PICTURE_WIDTH = 200;

interface RoomCardProps {
  plan: ProductRoomPlanDto & { roomsLeft?: number | null };
  roomCount: number;
  /** Against the room that is chosen now. */
  differenceYen: number | undefined;
  selected: boolean;
  /** Why it can't be chosen. */
  unavailable?: string;
  onPress: () => void;
}

/** A room with its meals, as one of a `radiogroup`. */
export function RoomCard({
  plan,
  roomCount,
  differenceYen,
  selected,
  unavailable,
  onPress,
}: RoomCardProps): ReactElement {
  const { t } = useTranslation();
  const { read } = useCatalogText();
  const pictures = plan.pictureIds.slice(0, MAX_PICTURES);
  const roomsLeft = plan.roomsLeft ?? null;
  return (
    <Tappable
      role="radio"
      aria-checked={selected}
      disabled={Boolean(unavailable)}
      onPress={onPress}
      style={[styles.card, selected && styles.selected]}
    >
      {pictures.length > 0 && (
        <Row
          align="stretch"
          style={[styles.pictures, unavailable ? styles.faded : null]}
        >
          {pictures.map((id) => (
            <Picture
              key={id}
              picture={id}
              width={pictures.length > 1 ? PICTURE_WIDTH : undefined}
              style={styles.picture}
            />
          ))}
        </Row>
      )}
      <Column gap="xs" style={styles.body}>
        <Row align="flex-start">
          <Icon
            name={
              selected
                ? 'check-circle'
                : unavailable
                  ? 'minus'
                  : 'circle-outline'
            }
            color={selected ? 'success' : 'secondaryText'}
            beside="body"
          />
          <Text bold>{read(plan, 'name')}</Text>
        </Row>
        {plan.description ? (
          <Text variant="small" color="secondaryText">
            {read(plan, 'description')}
          </Text>
        ) : null}
        <Fact
          icon="silverware-fork-knife"
          text={t(`search.meals.${plan.meals}`)}
        />
        <Fact
          icon="bed-outline"
          text={t('search.product.rooms', {
            count: roomCount,
            sleeps: plan.sleeps,
          })}
        />
        <Row wrap justify="flex-end">
          {unavailable ? <Badge label={unavailable} /> : null}
          {!unavailable && areFewRooms(roomsLeft) && (
            <Badge
              tone="accent"
              label={t('search.roomsLeft', { count: roomsLeft })}
            />
          )}
          {!unavailable && !selected && differenceYen !== undefined && (
            <PriceDifference yen={differenceYen} />
          )}
        </Row>
      </Column>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  card: {
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.md,
  },
  selected: { borderColor: colors.success, backgroundColor: colors.sageFill },
  pictures: { aspectRatio: 2.2, columnGap: 2 },
  picture: { flex: 1 },
  faded: { opacity: 0.45 },
  body: { padding: spacing.md },
});
