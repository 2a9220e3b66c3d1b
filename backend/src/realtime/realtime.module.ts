import { Module } from '@nestjs/common';
import { AuthModule } from '../auth/auth.module';
import { OpenSockets } from './open-sockets';
import { RealtimeService } from './realtime.service';
import { SocketServer } from './socket-server';

@Module({
  imports: [AuthModule],
  providers: [OpenSockets, RealtimeService, SocketServer],
  exports: [RealtimeService, SocketServer],
})
export class RealtimeModule {}
