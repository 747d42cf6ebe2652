import type { ReactElement } from 'react';

import type { TaskController } from '@/hooks/useTask';

import { Dialog } from './Dialog';
import { TaskProgressView } from './TaskProgressView';

interface ProgressDialogProps {
  title: string;
  task: TaskController;
}

export function ProgressDialog({ title, task }: ProgressDialogProps): ReactElement {
  return (
    <Dialog
      isVisible={task.isProgressVisible}
      title={task.isCancelling ? 'Cancelling…' : title}
      closesOnScrimPress={false}
      onClose={task.cancelTask}
    >
      <TaskProgressView progress={task.progress} />
    </Dialog>
  );
}
