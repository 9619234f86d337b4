import {ResourceNotice, type ResourceView} from '@companion/core';
import {createContext, memo, useContext} from 'react';

/** What the open form is drawn from: its kind's `setup`. */
export const SetupContext = createContext<ResourceView<object> | undefined>(
  undefined,
);

/** Says when the form's choices are out of date, or some could not be read. */
export const SetupNotice = memo(
  ({also = []}: {also?: ResourceView<unknown>[]}) => {
    const setup = useContext(SetupContext);
    return <ResourceNotice views={setup ? [setup, ...also] : also} />;
  },
);

/** Whether an empty list of choices really means that there are none. */
export const useIsSetupWhole = () => !useContext(SetupContext)?.unreadable;
