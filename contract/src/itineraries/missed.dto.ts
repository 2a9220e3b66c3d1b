/** A paid meal, or a step of the product's outline, that the chosen trains or flights leave no time for. */
export class MissedDto {
  kind!: 'dinner' | 'breakfast' | 'activity';
  date!: string;
  title!: string;
  titleJa!: string | null;
}
