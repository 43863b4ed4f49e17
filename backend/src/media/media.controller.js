import { Bind, Controller, Dependencies, Req, Res } from '@nestjs/common';
import { ApiBody, ApiConsumes } from '@nestjs/swagger';
import { Access, Route } from '../common/http/route';
import { IdParam, UserId, ValidQuery } from '../common/validation/params';
import { PhotoQuery, UploadQuery } from './dto/media.dto';
import { MediaService } from './media.service';
import { UploadReceiver } from './upload-receiver';

const PHOTO_FORM = {
  type: 'object',
  required: ['file'],
  properties: { file: { type: 'string', format: 'binary' } },
};

const PUBLIC_HEADERS = {
  'Cache-Control': 'public, max-age=31536000, immutable',
  'Cross-Origin-Resource-Policy': 'cross-origin',
};

@Controller()
@Dependencies(MediaService, UploadReceiver)
export class MediaController {
  constructor(media, uploads) {
    this.media = media;
    this.uploads = uploads;
  }

  @Route('POST /media', Access.SESSION, 'Upload a JPEG, PNG or WebP photo', 201)
  @ApiConsumes('multipart/form-data')
  @ApiBody({ schema: PHOTO_FORM })
  @Bind(UserId(), ValidQuery(UploadQuery), Req())
  async upload(userId, { visibility }, request) {
    const url = await this.uploads.receive(request, (file) =>
      this.media.store(userId, file, visibility),
    );
    return { url };
  }

  @Route(
    'GET /media/:id',
    Access.PUBLIC,
    'A photo; a private one only for the people concerned',
  )
  @Bind(IdParam(), ValidQuery(PhotoQuery), UserId(), Res())
  async photo(id, { size }, userId, response) {
    const { bytes, isPublic } = await this.media.open(id, size, userId);
    if (isPublic) response.set(PUBLIC_HEADERS).removeHeader('X-Server-Time');
    response.type('image/jpeg').send(bytes);
  }
}
