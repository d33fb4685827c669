export { makeGif } from './gif.ts';
export { H264_OPTIONS, makeVideo, videoSize } from './mp4.ts';
export { picturesOfTurn } from './turn.ts';
