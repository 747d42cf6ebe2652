import type { ReactElement } from 'react';

import type { TaskController } from '@/hooks/useTask';

import { TaskProgressView } from '../feedback/TaskProgressView';
import { Dialog } from './Dialog';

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
