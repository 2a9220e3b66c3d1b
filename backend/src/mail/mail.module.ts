import { Module } from '@nestjs/common';
import { MailSender } from './mail-sender';
import { MailService } from './mail.service';

@Module({ providers: [MailService, MailSender], exports: [MailService] })
export class MailModule {}
