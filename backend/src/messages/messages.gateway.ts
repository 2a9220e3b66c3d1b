import { Injectable } from '@nestjs/common';
import { SendMessageDto } from '@travel-booking/contract';
import { parseDto } from '../common/input';
import { SocketServer } from '../realtime/socket-server';
import { MessagesService } from './messages.service';

@Injectable()
export class MessagesGateway {
  constructor(socket: SocketServer, messages: MessagesService) {
    socket.handle('message.send', async (actor, data) => {
      const message = await messages.send(
        actor,
        parseDto(SendMessageDto, data),
      );
      return { event: 'message.ack', data: message };
    });
  }
}
