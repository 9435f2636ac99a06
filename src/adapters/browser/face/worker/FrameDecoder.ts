export type CameraFrame = VideoFrame | ImageBitmap;
export type Picture = ImageData | ImageBitmap;

/** Converts camera frames to RGBA in one reused buffer. */
export class FrameDecoder {
  private buffer: ImageData | null = null;

  /** The result is valid until the next call, and until `frame` is closed. */
  async decodeFrame(frame: CameraFrame): Promise<Picture> {
    if (frame instanceof ImageBitmap) return frame;
    const { width = 0, height = 0 } = frame.visibleRect ?? {};
    if (this.buffer?.width !== width || this.buffer.height !== height) {
      this.buffer = new ImageData(width, height);
    }
    await frame.copyTo(this.buffer.data, { format: 'RGBA' });
    return this.buffer;
  }
}
