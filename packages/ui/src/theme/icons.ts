// Bootstrap Icons, one module each, so that only these reach the bundle.
import alert from '@iconify-icons/bi/exclamation-triangle-fill';
import approve from '@iconify-icons/bi/check-circle-fill';
import attach from '@iconify-icons/bi/paperclip';
import back from '@iconify-icons/bi/chevron-left';
import bell from '@iconify-icons/bi/bell-fill';
import calendar from '@iconify-icons/bi/calendar-event-fill';
import camera from '@iconify-icons/bi/camera-fill';
import check from '@iconify-icons/bi/check-lg';
import clock from '@iconify-icons/bi/clock-fill';
import close from '@iconify-icons/bi/x-lg';
import comment from '@iconify-icons/bi/chat-left-text-fill';
import company from '@iconify-icons/bi/building-fill';
import copy from '@iconify-icons/bi/copy';
import document from '@iconify-icons/bi/file-earmark-text-fill';
import down from '@iconify-icons/bi/chevron-down';
import edit from '@iconify-icons/bi/pencil-fill';
import forward from '@iconify-icons/bi/chevron-right';
import image from '@iconify-icons/bi/image-fill';
import inbox from '@iconify-icons/bi/inbox-fill';
import info from '@iconify-icons/bi/info-circle-fill';
import leave from '@iconify-icons/bi/suitcase-fill';
import lock from '@iconify-icons/bi/lock-fill';
import minus from '@iconify-icons/bi/dash-lg';
import offline from '@iconify-icons/bi/cloud-slash-fill';
import pdf from '@iconify-icons/bi/file-earmark-pdf-fill';
import person from '@iconify-icons/bi/person-fill';
import plus from '@iconify-icons/bi/plus-lg';
import receipt from '@iconify-icons/bi/receipt';
import reference from '@iconify-icons/bi/hash';
import reject from '@iconify-icons/bi/x-circle-fill';
import returnToWork from '@iconify-icons/bi/briefcase-fill';
import saved from '@iconify-icons/bi/cloud-check-fill';
import search from '@iconify-icons/bi/search';
import send from '@iconify-icons/bi/send-fill';
import share from '@iconify-icons/bi/share-fill';
import signOut from '@iconify-icons/bi/box-arrow-right';
import trash from '@iconify-icons/bi/trash3-fill';
import up from '@iconify-icons/bi/chevron-up';
import waiting from '@iconify-icons/bi/hourglass-split';
import withdraw from '@iconify-icons/bi/arrow-counterclockwise';

export const icons = {
  alert,
  approve,
  attach,
  back,
  bell,
  calendar,
  camera,
  check,
  clock,
  close,
  comment,
  company,
  copy,
  document,
  down,
  edit,
  forward,
  image,
  inbox,
  info,
  leave,
  lock,
  minus,
  offline,
  pdf,
  person,
  plus,
  receipt,
  reference,
  reject,
  returnToWork,
  saved,
  search,
  send,
  share,
  signOut,
  trash,
  up,
  waiting,
  withdraw,
};

export type IconName = keyof typeof icons;
