// Icons are imported one by one because Metro bundles every export of the package index.
import ArrowDownIcon from 'lucide-react-native/icons/arrow-down'
import ArrowUpIcon from 'lucide-react-native/icons/arrow-up'
import BadgeCheckIcon from 'lucide-react-native/icons/badge-check'
import BellIcon from 'lucide-react-native/icons/bell'
import BookmarkIcon from 'lucide-react-native/icons/bookmark'
import BuildingIcon from 'lucide-react-native/icons/building'
import CalculatorIcon from 'lucide-react-native/icons/calculator'
import CalendarIcon from 'lucide-react-native/icons/calendar'
import CameraIcon from 'lucide-react-native/icons/camera'
import CheckIcon from 'lucide-react-native/icons/check'
import ChevronDownIcon from 'lucide-react-native/icons/chevron-down'
import ChevronLeftIcon from 'lucide-react-native/icons/chevron-left'
import ChevronRightIcon from 'lucide-react-native/icons/chevron-right'
import CircleCheckIcon from 'lucide-react-native/icons/circle-check'
import CircleUserIcon from 'lucide-react-native/icons/circle-user'
import CircleXIcon from 'lucide-react-native/icons/circle-x'
import CopyIcon from 'lucide-react-native/icons/copy'
import EllipsisIcon from 'lucide-react-native/icons/ellipsis'
import ExternalLinkIcon from 'lucide-react-native/icons/external-link'
import EyeIcon from 'lucide-react-native/icons/eye'
import EyeOffIcon from 'lucide-react-native/icons/eye-off'
import FileCheckIcon from 'lucide-react-native/icons/file-check'
import FileTextIcon from 'lucide-react-native/icons/file-text'
import FlagIcon from 'lucide-react-native/icons/flag'
import FolderOpenIcon from 'lucide-react-native/icons/folder-open'
import HouseIcon from 'lucide-react-native/icons/house'
import ImageIcon from 'lucide-react-native/icons/image'
import ListChecksIcon from 'lucide-react-native/icons/list-checks'
import LockIcon from 'lucide-react-native/icons/lock'
import LogOutIcon from 'lucide-react-native/icons/log-out'
import MailIcon from 'lucide-react-native/icons/mail'
import MessageSquareIcon from 'lucide-react-native/icons/message-square'
import MessagesSquareIcon from 'lucide-react-native/icons/messages-square'
import NotebookPenIcon from 'lucide-react-native/icons/notebook-pen'
import PencilIcon from 'lucide-react-native/icons/pencil'
import PhoneIcon from 'lucide-react-native/icons/phone'
import PlusIcon from 'lucide-react-native/icons/plus'
import RefreshCwIcon from 'lucide-react-native/icons/refresh-cw'
import RotateCcwClockIcon from 'lucide-react-native/icons/rotate-ccw-clock'
import SearchIcon from 'lucide-react-native/icons/search'
import SearchXIcon from 'lucide-react-native/icons/search-x'
import ShareIcon from 'lucide-react-native/icons/share'
import SparklesIcon from 'lucide-react-native/icons/sparkles'
import SunIcon from 'lucide-react-native/icons/sun'
import TrashIcon from 'lucide-react-native/icons/trash'
import TriangleAlertIcon from 'lucide-react-native/icons/triangle-alert'
import Undo2Icon from 'lucide-react-native/icons/undo-2'
import UploadIcon from 'lucide-react-native/icons/upload'
import UserIcon from 'lucide-react-native/icons/user'
import UsersIcon from 'lucide-react-native/icons/users'
import WifiOffIcon from 'lucide-react-native/icons/wifi-off'
import XIcon from 'lucide-react-native/icons/x'

export const ICONS = {
  account: CircleUserIcon,
  add: PlusIcon,
  assistant: SparklesIcon,
  back: ChevronLeftIcon,
  bell: BellIcon,
  calendar: CalendarIcon,
  camera: CameraIcon,
  cancel: CircleXIcon,
  check: CheckIcon,
  checklist: ListChecksIcon,
  close: XIcon,
  confirmed: BadgeCheckIcon,
  copy: CopyIcon,
  count: CalculatorIcon,
  document: FileTextIcon,
  documentApproved: FileCheckIcon,
  done: CircleCheckIcon,
  down: ArrowDownIcon,
  edit: PencilIcon,
  expand: ChevronDownIcon,
  files: FolderOpenIcon,
  flag: FlagIcon,
  forward: ChevronRightIcon,
  hide: EyeOffIcon,
  history: RotateCcwClockIcon,
  house: HouseIcon,
  lock: LockIcon,
  mail: MailIcon,
  message: MessageSquareIcon,
  more: EllipsisIcon,
  notFound: SearchXIcon,
  note: NotebookPenIcon,
  offline: WifiOffIcon,
  open: ExternalLinkIcon,
  person: UserIcon,
  phone: PhoneIcon,
  photo: ImageIcon,
  refresh: RefreshCwIcon,
  save: BookmarkIcon,
  search: SearchIcon,
  share: ShareIcon,
  show: EyeIcon,
  signOut: LogOutIcon,
  team: UsersIcon,
  threads: MessagesSquareIcon,
  today: SunIcon,
  trash: TrashIcon,
  undo: Undo2Icon,
  up: ArrowUpIcon,
  upload: UploadIcon,
  warning: TriangleAlertIcon,
  workspace: BuildingIcon,
}
export type IconName = keyof typeof ICONS
