import type { ReactNode } from 'react';
import { createEmitter, type Emitter } from '../../core/emitter';
import { describeError } from '../../core/errors';
import { createStore } from '../../core/store';
import { createRequiredContext } from '../createRequiredContext';
import { ConfirmationDialog, type ConfirmationOptions } from './ConfirmationDialog';
import { MenuDialog, type MenuItem, type MenuOptions } from './MenuDialog';
import { TextPromptDialog, type TextPromptOptions } from './TextPromptDialog';

interface DialogOptions<Result> {
  /** The dialog's accessible name. */
  label: string;
  /** Set for a form, so that a stray tap on the backdrop does not discard the input. */
  hasInput?: boolean;
  /** Leaves the page undimmed and, on wide screens, puts the dialog in this bottom corner. */
  corner?: 'left' | 'right';
  /** Returns a component that renders a `Sheet`. It is called once. */
  render: (close: (result?: Result) => void) => ReactNode;
}

export interface OpenDialog extends Omit<DialogOptions<unknown>, 'render'> {
  id: number;
  content: ReactNode;
  /** The dialog's `Sheet` subscribes, so that it can ask before it discards any input. */
  closeRequests: Emitter<void>;
}

export interface Toast {
  message: string;
  /** An error stays until it is dismissed. */
  isError?: boolean;
  action?: { label: string; onPress: () => void };
}

/** Opens dialogs and toasts. All dialogs share one Modal, since iOS cannot present two siblings. */
export class DialogController {
  readonly openDialogs = createStore<readonly OpenDialog[]>([]);
  readonly toast = createStore<Toast | null>(null);
  /** Set while a dialog that the user has not asked for would cover the music and block turns. */
  readonly isUninterruptible = createStore(false);
  private pendingResolutions: (() => void)[] = [];
  private nextDialogId = 1;

  /** Resolves after the dialog has left the screen; to `undefined` if it was dismissed. */
  showDialog<Result>({ render, ...options }: DialogOptions<Result>): Promise<Result | undefined> {
    const id = this.nextDialogId++;
    return new Promise((resolve) => {
      const close = (result?: Result) => {
        this.pendingResolutions.push(() => resolve(result));
        this.openDialogs.setState(this.openDialogs.getState().filter((dialog) => dialog.id !== id));
      };
      const dialog = { ...options, id, content: render(close), closeRequests: createEmitter() };
      this.openDialogs.setState([...this.openDialogs.getState(), dialog]);
    });
  }

  /** Called by the `DialogHost` when closed dialogs have left the screen. */
  resolveClosedDialogs(): void {
    for (const resolve of this.pendingResolutions.splice(0)) resolve();
  }

  /** Background work awaits this before it opens a dialog. */
  waitUntilInterruptible(): Promise<void> {
    if (!this.isUninterruptible.getState()) return Promise.resolve();
    return new Promise((resolve) => {
      const unsubscribe = this.isUninterruptible.subscribe(() => {
        unsubscribe();
        resolve();
      });
    });
  }

  async askForConfirmation(options: ConfirmationOptions): Promise<boolean> {
    const isConfirmed = await this.showDialog<boolean>({
      label: options.title,
      render: (close) => <ConfirmationDialog {...options} onAnswer={close} />,
    });
    return isConfirmed === true;
  }

  askForText<Value>(options: TextPromptOptions<Value>): Promise<Value | undefined> {
    return this.showDialog<Value>({
      label: options.title,
      hasInput: true,
      render: (close) => <TextPromptDialog {...options} onClose={close} />,
    });
  }

  showMenu(options: MenuOptions): void {
    void this.showDialog<MenuItem>({
      label: options.title,
      render: (close) => <MenuDialog {...options} onClose={close} />,
    }).then((item) => item?.onSelect());
  }

  showToast(toast: Toast): void {
    this.toast.setState(toast);
  }

  /** If `task` rejects, shows `summary` ("The bookmark was not saved.") followed by the cause. */
  reportFailure(summary: string, task: Promise<unknown>): void {
    task.catch((error: unknown) => {
      this.showToast({ message: `${summary} ${describeError(error)}`, isError: true });
    });
  }
}

export const [DialogContext, useDialogs] = createRequiredContext<DialogController>('DialogContext');
