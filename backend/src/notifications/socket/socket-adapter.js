import { WsAdapter } from '@nestjs/platform-ws';

/**
 * FrameRouter reads the frames. Nest's own routing would parse each one again,
 * and hold 10 kB for every open socket.
 */
export class SocketAdapter extends WsAdapter {
  bindMessageHandlers() {}
}
