import type {ItemAction} from '@companion/contract';
import {useAppDispatch} from '@companion/core';
import {useState} from 'react';
import {loadComment, saveComment} from '../state/comments';

/** A sheet's text, which is stored as it is typed. */
export function useCommentDraft(id: string, action: ItemAction) {
  const dispatch = useAppDispatch();
  const [text, setText] = useState(() => dispatch(loadComment(id, action)));
  const type = (typed: string) => {
    setText(typed);
    dispatch(saveComment(id, action, typed));
  };
  return [text, type] as const;
}
