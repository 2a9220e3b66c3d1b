import { Module } from '@nestjs/common';
import { MailFiles } from './mail-files';
import { MailSender } from './mail-sender';
import { MailService } from './mail.service';

@Module({
  providers: [MailService, MailSender, MailFiles],
  exports: [MailService, MailFiles],
})
export class MailModule {}
