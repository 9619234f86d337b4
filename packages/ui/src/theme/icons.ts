// Bootstrap Icons, one module each, so that only these reach the bundle.
import alert from '@iconify-icons/bi/exclamation-triangle-fill';
import approve from '@iconify-icons/bi/check-circle-fill';
import attach from '@iconify-icons/bi/paperclip';
import back from '@iconify-icons/bi/chevron-left';
import bell from '@iconify-icons/bi/bell-fill';
import calendar from '@iconify-icons/bi/calendar-event-fill';
import camera from '@iconify-icons/bi/camera-fill';
import check from '@iconify-icons/bi/check-lg';
import checked from '@iconify-icons/bi/check-square-fill';
import clock from '@iconify-icons/bi/clock-fill';
import close from '@iconify-icons/bi/x-lg';
import comment from '@iconify-icons/bi/chat-left-text-fill';
import company from '@iconify-icons/bi/building-fill';
import copy from '@iconify-icons/bi/copy';
import document from '@iconify-icons/bi/file-earmark-text-fill';
import down from '@iconify-icons/bi/chevron-down';
import download from '@iconify-icons/bi/cloud-arrow-down-fill';
import edit from '@iconify-icons/bi/pencil-fill';
import form from '@iconify-icons/bi/clipboard2-fill';
import forward from '@iconify-icons/bi/chevron-right';
import image from '@iconify-icons/bi/image-fill';
import inbox from '@iconify-icons/bi/inbox-fill';
import info from '@iconify-icons/bi/info-circle-fill';
import invoice from '@iconify-icons/bi/file-earmark-ruled-fill';
import leave from '@iconify-icons/bi/suitcase-fill';
import lock from '@iconify-icons/bi/lock-fill';
import minus from '@iconify-icons/bi/dash-lg';
import offline from '@iconify-icons/bi/cloud-slash-fill';
import pdf from '@iconify-icons/bi/file-earmark-pdf-fill';
import person from '@iconify-icons/bi/person-fill';
import plus from '@iconify-icons/bi/plus-lg';
import purchase from '@iconify-icons/bi/cart-fill';
import receipt from '@iconify-icons/bi/receipt';
import reference from '@iconify-icons/bi/hash';
import reject from '@iconify-icons/bi/x-circle-fill';
import returnToWork from '@iconify-icons/bi/briefcase-fill';
import saved from '@iconify-icons/bi/cloud-check-fill';
import search from '@iconify-icons/bi/search';
import send from '@iconify-icons/bi/send-fill';
import share from '@iconify-icons/bi/share-fill';
import signOut from '@iconify-icons/bi/box-arrow-right';
import sort from '@iconify-icons/bi/arrow-down-up';
import trash from '@iconify-icons/bi/trash3-fill';
import unchecked from '@iconify-icons/bi/square';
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
  checked,
  clock,
  close,
  comment,
  company,
  copy,
  document,
  down,
  download,
  edit,
  form,
  forward,
  image,
  inbox,
  info,
  invoice,
  leave,
  lock,
  minus,
  offline,
  pdf,
  person,
  plus,
  purchase,
  receipt,
  reference,
  reject,
  returnToWork,
  saved,
  search,
  send,
  share,
  signOut,
  sort,
  trash,
  unchecked,
  up,
  waiting,
  withdraw,
};

export type IconName = keyof typeof icons;
