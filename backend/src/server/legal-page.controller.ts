import { Controller, Get, Req } from '@nestjs/common';
import { ApiExcludeController } from '@nestjs/swagger';
import { LEGAL_PAGE_PATH } from '@travel-booking/contract';
import type { Request } from 'express';
import { join } from 'node:path';
import { localeOf } from '../auth/sign-in-page';
import { Access } from '../common/access';
import { renderPage, template } from '../common/pages/render-page';
import { Settings } from '../common/settings';

const page = template(join(__dirname, 'legal-page.hbs'));

const english = {
  title: 'About us, terms and privacy',
  registrationNumber: 'Travel agency registration',
  address: 'Address',
  phone: 'Telephone',
  hours: 'Staff answer messages',
  japanTime: ' Japan time',
  terms: 'General terms and conditions',
  privacy: 'Privacy policy',
  onRequest: 'Please ask our staff for a copy.',
  open: 'Read',
  otherLanguage: { code: 'ja', name: '日本語' },
};

const japanese: typeof english = {
  title: '会社情報・約款・個人情報',
  registrationNumber: '旅行業登録番号',
  address: '所在地',
  phone: '電話番号',
  hours: 'メッセージの対応時間',
  japanTime: '（日本時間）',
  terms: '旅行業約款',
  privacy: '個人情報保護方針',
  onRequest: 'スタッフまでご請求ください。',
  open: '全文を読む',
  otherLanguage: { code: 'en', name: 'English' },
};

/** Who the agency is and on what terms it sells. It needs no account and no app. */
@Controller()
@Access('public')
@ApiExcludeController()
export class LegalPageController {
  constructor(private readonly settings: Settings) {}

  @Get(LEGAL_PAGE_PATH)
  show(@Req() request: Request): string {
    const { agency } = this.settings;
    const locale = localeOf(
      request.query.lang ?? request.acceptsLanguages('ja', 'en'),
    );
    const texts = locale === 'ja' ? japanese : english;
    const content = page({
      texts,
      agency,
      dialled: agency.phone.normalize('NFKC').replace(/[^\d+]/g, ''),
      documents: [
        { name: texts.terms, url: agency.termsUrl },
        { name: texts.privacy, url: agency.privacyUrl },
      ],
    });
    return renderPage({ title: texts.title, locale, content });
  }
}
