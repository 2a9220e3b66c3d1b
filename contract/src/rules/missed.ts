import type { MealPlan } from '../catalog/catalog-codes';
import type { OutlineItem } from '../catalog/product.dto';
import type { MissedDto } from '../itineraries/missed.dto';
import { fitOutline, journeyInstant, type Journey } from './journey';
import { checkOutDay } from './product-shape';
import { dateOfTripDay } from './timetable';

/** `time` is when the party must be at the inn, unless the outline names the meal and so gives its hour. */
const MEALS = {
  dinner: { title: 'Dinner', titleJa: '夕食', time: '19:00' },
  breakfast: { title: 'Breakfast', titleJa: '朝食', time: '07:30' },
};
type Meal = keyof typeof MEALS;

export const MEALS_OF_PLAN: Record<MealPlan, (Meal | 'lunch')[]> = {
  room_only: [],
  breakfast: ['breakfast'],
  half_board: ['breakfast', 'dinner'],
  full_board: ['breakfast', 'lunch', 'dinner'],
};

function namesMeal({ kind, title, titleJa }: OutlineItem, meal: Meal): boolean {
  const words = `${title} ${titleJa}`.toLowerCase();
  return (
    kind === 'activity' &&
    (words.includes(meal) || words.includes(MEALS[meal].titleJa))
  );
}

/** The paid meals and the steps of the outline that the chosen legs leave no time for, by date. */
export function missedOn(
  journey: Journey,
  meals: MealPlan = 'room_only',
): MissedDto[] {
  const { departureDate, product, outline } = journey;
  const { missed, reachesInn, leavesInn } = fitOutline(journey);
  const atRisk: [Meal, number][] = [
    ['dinner', product.checkInDay],
    ['breakfast', checkOutDay(product)],
  ];
  const lostMeals = atRisk.flatMap(([meal, day]) => {
    if (!MEALS_OF_PLAN[meals].includes(meal)) return [];
    const item = outline.find((one) => one.day === day && namesMeal(one, meal));
    const served = journeyInstant(journey, day, MEALS[meal].time);
    const isLost = item
      ? missed.includes(item)
      : served < reachesInn || served > leavesInn;
    return isLost ? [{ ...MEALS[meal], day, kind: meal, item }] : [];
  });
  const lostItems = missed
    .filter((item) => !lostMeals.some((meal) => meal.item === item))
    .map((item) => ({ ...item, kind: 'activity' as const }));
  return [...lostMeals, ...lostItems]
    .sort((a, b) => a.day - b.day)
    .map(({ kind, day, title, titleJa }) => ({
      kind,
      date: dateOfTripDay(departureDate, day),
      title,
      titleJa,
    }));
}
