import type { sheets as english } from '../en/sheets';

export const sheets: typeof english = {
  which: 'シート',
  names: {
    departures: '料金・席数',
    legs: '列車・航空便',
    'leg-allotments': '座席在庫',
    'room-allotments': '客室在庫',
  },
  export: '書き出し',
  exportHint: 'ファイルを編集したり行を追加したりして、下から取り込みます。',
  owner: {
    productId: '商品',
    legId: '列車・航空便',
    accommodationId: 'ホテル・旅館',
    all: '未選択の場合はすべてが対象です。',
  },
  from: '開始日',
  to: '終了日',
  toOptional: '終了日（任意）',
  month: '対象月',
  download: { xlsx: 'Excelで保存', csv: 'CSVで保存' },
  import: '取り込み',
  importHint:
    'ExcelまたはCSV。先にプレビューを表示します。ファイルにない行や列は変更しません。',
  choose: 'ファイルを選ぶ',
  chooseAgain: 'ファイルを選び直す',
  progress: {
    sending: 'ファイルを送信中… {{percent}}%',
    waiting: 'サーバーの応答を待っています…',
    reading: 'ファイルを読み込み中…',
    checking: '確認中… {{done}} / {{rows}}行',
    storing: '{{rows}}行を保存中…',
  },
  counts: {
    created: '新規 {{rows}}行',
    updated: '変更 {{rows}}行',
    unchanged: '変更なし {{rows}}行',
  },
  ignored: '次の列はこのシートの項目ではないため、取り込みません：{{columns}}',
  notYetStored: 'プレビューです。まだ保存していません。',
  unsure:
    '一部だけが保存されることはありません。もう一度反映しても問題ありません。',
  apply_one: '{{rows}}行を反映',
  apply_other: '{{rows}}行を反映',
  stored_one: '{{rows}}行を保存しました。',
  stored_other: '{{rows}}行を保存しました。',
  alreadyStored: 'このファイルの内容はすべて保存済みです。',
  noRows: '見出しの下に行がありません。',
  nothingStored: '何も保存していません',
  mendAndChoose: '下のエラーを修正して、ファイルを選び直してください。',
  problemsTitle: 'エラー',
  changesTitle: '変更内容',
  firstOf: '{{rows}}件のうち最初の{{shown}}件',
  row: '{{row}}行目',
  isNew: '新規',
  emptyCell: '（空欄）',
  reports: {
    which: '帳票',
    none: 'この期間に支払い済みの予約はありません。',
    rooms: {
      name: '宿泊者名簿',
      choose: 'ホテル・旅館と期間を選んでください。',
      hint: '1泊・1室につき1行です。支払い済みの予約のみ表示します。',
    },
    passengers: {
      name: '乗客名簿',
      choose: '列車・航空便と期間を選んでください。',
      hint: '幼児を含め、1名につき1行です。支払い済みの予約のみ表示します。',
    },
    sales: {
      name: '月次売上',
      hint: '売上＋手数料＋返金＝入金です。いずれも発生日（日本時間）で計上するため、取消は取消月の売上から差し引きます。',
    },
  },
  errors: {
    sheet_too_large:
      'ファイルが15MBを超えています。分割するか、.xlsxで保存してください。',
    sheet_too_many_rows:
      '200,000行を超えています。ファイルを分割してください。',
    sheet_unpacks_too_large:
      'ブックの内容が大きすぎます。ほかのワークシートを削除するか、CSVで保存してください。',
    sheet_unreadable:
      'ファイルを読み込めません。パスワードなしの.xlsx、またはUTF-8かShift_JISのCSVで保存してください。',
    sheet_export_too_large:
      '200,000行または15MBを超えます。期間を短くするか、対象を1件に絞ってください。',
    report_too_long: '件数が多すぎます。期間を短くしてください。',
  },
};
