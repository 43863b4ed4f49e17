import { createServer, IncomingMessage, ServerResponse } from 'node:http';
import { ExpressAdapter } from '@nestjs/platform-express';

/**
 * Express swaps the prototype of every request and response, which costs V8 its
 * optimised code for them. Here they are born with that prototype instead.
 */
export class HttpAdapter extends ExpressAdapter {
  initHttpServer() {
    const express = this.getInstance();
    class Request extends IncomingMessage {}
    class Response extends ServerResponse {}
    express.request = Object.setPrototypeOf(Request.prototype, express.request);
    express.response = Object.setPrototypeOf(
      Response.prototype,
      express.response,
    );
    this.setHttpServer(
      createServer(
        { IncomingMessage: Request, ServerResponse: Response },
        express,
      ),
    );
  }
}
