import FileCheck from 'lucide-react-native/icons/file-check';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import Package from 'lucide-react-native/icons/package';
import Pencil from 'lucide-react-native/icons/pencil';

/** By the API's `WorkStage`. `countKey` is a key of `WorkCounts`, and `empty` holds EmptyState props. `isHiddenWhenEmpty` applies to the tile on Home. */
export const WORK_STAGES = {
  expected: {
    label: 'Expected',
    countKey: 'expected',
    icon: Package,
    tone: 'amber',
    empty: {
      title: 'No orders on their way',
      message: 'New orders appear here until their first sample arrives.',
    },
  },
  testing: {
    label: 'In testing',
    countKey: 'testing',
    icon: FlaskConical,
    tone: 'blue',
    empty: {
      title: 'Nothing to test',
      message: 'Receive a sample and its order appears here.',
    },
  },
  ready_to_publish: {
    label: 'To publish',
    countKey: 'readyToPublish',
    icon: FileCheck,
    tone: 'green',
    empty: {
      title: 'Nothing to publish',
      message: 'An order appears here once all of its samples are finished.',
    },
  },
  amending: {
    label: 'Amending',
    countKey: 'amending',
    icon: Pencil,
    tone: 'amber',
    isHiddenWhenEmpty: true,
    empty: {
      title: 'No open amendments',
      message:
        'To correct a published report, open its order and choose Amend report.',
    },
  },
};
