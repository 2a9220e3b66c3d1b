import type { ticketing as english } from '../en/ticketing';

export const ticketing: typeof english = {
  errors: {
    too_large:
      'ファイルが15MBを超えています。スクリーンショットか、搭乗券のページだけを選んでください。',
    no_barcode_found:
      'バーコードを読み取れませんでした。航空会社のPDFか、コード全体が鮮明に写った画像を選んでください。',
    file_unsupported:
      'ファイルが壊れているか、対応していない形式です。Walletファイル・PDF・PNG・JPEGを選んでください。',
    pdf_locked:
      'このPDFにはパスワードが設定されています。開いてからスクリーンショットを撮ってください。',
    too_many_pixels:
      '画像が5,000万画素を超えています。バーコードの部分を切り抜いてください。',
    too_many_pages:
      'PDFが20ページを超えています。搭乗券のページだけを選んでください。',
    too_many_codes:
      'バーコードが80件を超えています。この予約の分だけを選んでください。',
    reading_too_slow:
      '読み取りに時間がかかりすぎました。搭乗券のページだけを選んでください。',
    barcodes_busy: '読み取りが混み合っています。少し待ってからお試しください。',
    pass_mismatch:
      '予約が変更されたため、搭乗券と内容が異なります。該当のチケットを確認してください。',
    trip_not_confirmed:
      '旅程とチケットを変更できるのは、確定済みの予約だけです。',
    item_has_tickets:
      '発券済みの便・列車は、削除や種類の変更ができません。先にチケットを取り消してください。',
    edit_conflict:
      '画面を開いた後にチケットが変更されたため、保存していません。該当のチケットを確認してください。',
    ticket_clash:
      '座席またはチケット番号がほかの旅行者と重複しています。該当のチケットを確認してください。',
    wallet_without_barcode:
      'このWalletパスにはバーコードがありません。チェックインが完了しているか、航空会社にご確認ください。',
    wallet_voided:
      'このWalletパスは航空会社が無効にしています。新しいパスを選んでください。',
    wallet_too_large:
      'このWalletファイルは大きすぎます。搭乗券のスクリーンショットを選んでください。',
    payload_too_long: 'パスの内容がバーコードに収まりません。',
    not_a_pass:
      '氏名のないコードが含まれています。予約ごとのチケット画面から取り込んでください。',
    delay_changed:
      '画面を開いた後に状況が更新されました。もう一度保存すると上書きします。',
  },
  problems: {
    airport_code: 'HNDのように英字3文字で入力してください。',
    airline_code: 'NHのように航空会社コードを入力してください。',
    unknown_airport:
      '空港が見つかりません。コードを確認するか、タイムゾーンを入力してください。',
    not_us_airport: 'HNLのように米国の空港コードを入力してください。',
    ends_before_start:
      '終了が開始より前になっています。終了日を確認してください。',
    far_from_departure: '出発日から120日以上離れています。',
    overseas_only: '現地連絡先は海外旅行にのみ登録できます。',
    ticket_reference: '英数字とハイフン30文字以内で入力してください。',
    ticket_or_reservation: 'チケット番号か予約番号を入力してください。',
    ticket_repeated: '同じ区間に同じ旅行者が重複しています。',
    ticket_clash: 'ほかの旅行者と重複しています。',
    barcode_gone:
      '読み取りから1日以上経過しました。もう一度取り込んでください。',
    pass_mismatch: '搭乗券と予約の内容が異なります。',
    payload_too_long: 'この種類のバーコードには長すぎます。',
  },
};
