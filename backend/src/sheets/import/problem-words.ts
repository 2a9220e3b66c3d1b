import type { Locale, SheetProblemDto } from '@travel-booking/contract';
import type { Layout } from '../layouts/layout';
import type { FoundProblem } from './found-problems';

/** In English and in Japanese. `#` is what follows the colon of the problem's code. */
const WORDS: Record<string, [en: string, ja: string]> = {
  no_header: [
    'No header row was found. Start from an export of this sheet, and keep its headers.',
    '見出し行が見つかりません。このシートを書き出し、その見出しをお使いください。',
  ],
  second_worksheet: [
    'More than one worksheet has these headers. Keep one in each file.',
    '同じ見出しのワークシートが複数あります。1ファイルに1つにしてください。',
  ],
  column_twice: [
    'Two columns have this header. Remove one.',
    '同じ見出しの列が2つあります。どちらかを削除してください。',
  ],
  column_missing: ['This column is missing.', 'この列がありません。'],
  no_value_column: [
    'The file has no column to import, such as this one. Check the headers.',
    'この列など、取り込む値の列がありません。見出しをご確認ください。',
  ],
  open_quote: [
    'A quotation mark (") in this row is not closed.',
    'この行の引用符（"）が閉じていません。',
  ],
  extra_cells: [
    'This row has more cells than the header. Give each column a header, and in CSV put an amount with a comma in quotes ("48,600").',
    '見出しよりセルが多い行です。すべての列に見出しを付け、CSVではカンマを含む金額を引用符で囲んでください（"48,600"）。',
  ],
  split_amount: [
    'This could be one amount or two cells. Write one amount with no comma (48600). If they are two, save the file as .xlsx.',
    '1つの数値か、2つのセルかを判断できません。1つの数値ならカンマなしで入力し（48600）、2つのセルなら.xlsx形式で保存してください。',
  ],
  formula_error: [
    'This is the error of a formula. Mend the formula, or type the value.',
    '数式がエラーになっています。数式を直すか、値を入力してください。',
  ],
  time_with_date: [
    'This cell holds a date, or a time from 24:00 on. Write a time of day, such as 01:10.',
    '日付か、24:00以降の時刻が入っています。0:00〜23:59の時刻を入力してください（例：01:10）。',
  ],
  row_twice: [
    'Row # is for the same record and date. Keep one of them.',
    '#行目と同じ対象・日付です。どちらか一方にしてください。',
  ],
  leg_twice: [
    'Row # is the same train or flight. Keep one of them.',
    '#行目と同じ便です。どちらか一方にしてください。',
  ],
  unknown_code: ['Nothing has this code.', 'このコードは登録されていません。'],
  changed_since_export: [
    '# changed this row after it was exported. Export it again, or empty this cell to overwrite their change.',
    '書き出した後に#がこの行を変更しています。書き出し直すか、上書きする場合はこのセルを空にしてください。',
  ],
  changed_since_preview: [
    '# changed this row after the preview. Preview the file again.',
    'プレビューの後に#がこの行を変更しました。もう一度プレビューしてください。',
  ],
  preview_outdated: [
    'The file would no longer do what its preview showed. Preview it again.',
    'プレビューの時点から内容が変わっています。もう一度プレビューしてください。',
  ],
  date_without_year: [
    'This date has no year. Put the year first, as in 2027/2/6.',
    '年がありません。2027/2/6のように入力してください。',
  ],
  date_order: [
    'The year, month and day could be in more than one order. Put a four-digit year first: 2027/2/6.',
    '年・月・日の順序を判断できません。2027/2/6のように4桁の年から入力してください。',
  ],
  date_as_number: [
    'This is a number. Format the column as dates, and save again.',
    '数値になっています。列の表示形式を日付にして保存し直してください。',
  ],
  rounded_number: [
    'Digits may have been rounded away. Format the column as numbers, and save again.',
    '桁が丸められている可能性があります。列の表示形式を数値にして保存し直してください。',
  ],
  became_date: [
    'The spreadsheet turned this into a date. Format the cell as text, and type it again.',
    '日付に変換されています。表示形式を文字列にして入力し直してください。',
  ],
  one_of: ['Use one of these: #.', '次のいずれかを入力してください：#'],
  weekdays: [
    'List each day (Mon Wed Fri), or write Daily.',
    '「月 水 金」のように曜日を並べるか、「毎日」と入力してください。',
  ],
  stops: [
    'Write stops as: 09:37 board Shinagawa = 品川 | 11:08 alight Nagoya.',
    '「09:37 乗車 Shinagawa = 品川 | 11:08 降車 Nagoya」の形式で入力してください。',
  ],
  required: ['A value is required.', '値が必要です。'],
  invalid: ['This is not valid.', '入力内容をご確認ください。'],
  bad_character: [
    'It holds a character that cannot be stored.',
    '使用できない文字が含まれています。',
  ],
  too_long: ['Use at most # characters.', '#文字以内で入力してください。'],
  too_small: ['It must be at least #.', '#以上で入力してください。'],
  too_large: ['It must be at most #.', '#以下で入力してください。'],
  too_many: ['List at most #.', '#件までです。'],
  whole_number: ['It must be a whole number.', '整数で入力してください。'],
  yen: [
    'It must be a whole amount of yen, such as 48,600.',
    '金額は円単位の整数で入力してください（例：48,600）。',
  ],
  date: [
    'It must be a real date, year first, such as 2027/2/6.',
    '実在する日付を年から入力してください（例：2027/2/6）。',
  ],
  time: [
    'It must be a time of day, such as 09:30.',
    '時刻を入力してください（例：09:30）。',
  ],
  time_zone: [
    'It must be a time zone, such as Asia/Tokyo.',
    'タイムゾーンを入力してください（例：Asia/Tokyo）。',
  ],
  https_url: [
    'It must be a link that starts with https://.',
    'https:// で始まるURLを入力してください。',
  ],
  short_code: [
    'A code starts with a letter, and has up to 16 letters, digits and hyphens.',
    'コードは英字で始まる16文字以内の英数字・ハイフンです。',
  ],
  airline_code: [
    'It must be a two-character code, such as NH.',
    'NHなど2文字のコードを入力してください。',
  ],
  airport_code: [
    'It must be a three-letter code, such as HND.',
    'HNDなど3文字のコードを入力してください。',
  ],
  already_past: ['This date has passed.', '過去の日付です。'],
  below_taken: [
    'It must be at least #, since that many are held or sold.',
    '販売済み・仮押さえが#あります。それ以上の数を入力してください。',
  ],
  before_first_date: [
    'It is before the first date.',
    '運行開始日より前の日付です。',
  ],
  arrives_before_leaving: [
    'It arrives before it leaves. Check the times, the zones and the arrival day.',
    '到着が出発より前です。時刻・時間帯・到着日をご確認ください。',
  ],
  fixed_by_products: [
    'Products offer this service, so this cannot change.',
    '商品で使われているため、この変更はできません。',
  ],
  wrong_way: [
    'Published products offer this service, so it cannot be turned round.',
    '公開中の商品で使われているため、方向を逆にはできません。',
  ],
  not_for_type: [
    'Only a train within one time zone has stops.',
    '停車駅は、同じ時間帯の中を走る列車にのみ設定できます。',
  ],
  listed_twice: ['A station is listed twice.', '駅が重複しています。'],
  boards_after_alighting: [
    'List boarding stations before alighting ones.',
    '乗車駅は降車駅より前に並べてください。',
  ],
  stop_out_of_order: [
    'Each stop must be after the one before, and between the departure and the arrival.',
    '各駅の時刻は、前の駅より後、到着より前にしてください。',
  ],
};

/** `headers` are the file's own, by field. */
export function inWords(
  { row, field, problem, value }: FoundProblem,
  { columns }: Layout,
  headers: Record<string, string>,
  locale: Locale,
): SheetProblemDto {
  const [code, detail] = problem.split(/:(.*)/s);
  const [en, ja] = WORDS[code] ?? WORDS.invalid;
  const cause = { en, ja }[locale].replace('#', () => detail);
  const quote = { en: `“${value}”: `, ja: `「${value}」：` }[locale];
  return {
    row,
    column:
      headers[field] ??
      columns.find((column) => column.field === field)!.header[locale],
    code,
    message: value ? quote + cause : cause,
  };
}
