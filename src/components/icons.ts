// One import each: the package's root would add every icon to the bundle.
import Archive from 'lucide-react-native/icons/archive';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Bug from 'lucide-react-native/icons/bug';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Camera from 'lucide-react-native/icons/camera';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Clock from 'lucide-react-native/icons/clock';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudRain from 'lucide-react-native/icons/cloud-rain';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Copy from 'lucide-react-native/icons/copy';
import Delete from 'lucide-react-native/icons/delete';
import Download from 'lucide-react-native/icons/download';
import Droplets from 'lucide-react-native/icons/droplets';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Fence from 'lucide-react-native/icons/fence';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import Funnel from 'lucide-react-native/icons/funnel';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import House from 'lucide-react-native/icons/house';
import ImageIcon from 'lucide-react-native/icons/image';
import ImageOff from 'lucide-react-native/icons/image-off';
import Info from 'lucide-react-native/icons/info';
import LandPlot from 'lucide-react-native/icons/land-plot';
import Languages from 'lucide-react-native/icons/languages';
import Layers from 'lucide-react-native/icons/layers';
import Leaf from 'lucide-react-native/icons/leaf';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Lock from 'lucide-react-native/icons/lock';
import LogOut from 'lucide-react-native/icons/log-out';
import Mail from 'lucide-react-native/icons/mail';
import MapIcon from 'lucide-react-native/icons/map';
import MapPin from 'lucide-react-native/icons/map-pin';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import Minus from 'lucide-react-native/icons/minus';
import Navigation2 from 'lucide-react-native/icons/navigation-2';
import NotebookText from 'lucide-react-native/icons/notebook-text';
import PawPrint from 'lucide-react-native/icons/paw-print';
import Pencil from 'lucide-react-native/icons/pencil';
import Pill from 'lucide-react-native/icons/pill';
import Plus from 'lucide-react-native/icons/plus';
import Redo2 from 'lucide-react-native/icons/redo-2';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Ruler from 'lucide-react-native/icons/ruler';
import Scale from 'lucide-react-native/icons/scale';
import Scissors from 'lucide-react-native/icons/scissors';
import Search from 'lucide-react-native/icons/search';
import Settings from 'lucide-react-native/icons/settings';
import Shapes from 'lucide-react-native/icons/shapes';
import Share2 from 'lucide-react-native/icons/share-2';
import Shovel from 'lucide-react-native/icons/shovel';
import Snowflake from 'lucide-react-native/icons/snowflake';
import SprayCan from 'lucide-react-native/icons/spray-can';
import Sprout from 'lucide-react-native/icons/sprout';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import Syringe from 'lucide-react-native/icons/syringe';
import Tag from 'lucide-react-native/icons/tag';
import Thermometer from 'lucide-react-native/icons/thermometer';
import Tractor from 'lucide-react-native/icons/tractor';
import Trash from 'lucide-react-native/icons/trash';
import TreeDeciduous from 'lucide-react-native/icons/tree-deciduous';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Undo2 from 'lucide-react-native/icons/undo-2';
import User from 'lucide-react-native/icons/user';
import Users from 'lucide-react-native/icons/users';
import Wallet from 'lucide-react-native/icons/wallet';
import WavesHorizontal from 'lucide-react-native/icons/waves-horizontal';
import Wrench from 'lucide-react-native/icons/wrench';
import X from 'lucide-react-native/icons/x';

import { TruffleIcon } from './TruffleIcon';

export const ICONS = {
  archive: Archive,
  'arrow-left-right': ArrowLeftRight,
  bug: Bug,
  'calendar-days': CalendarDays,
  camera: Camera,
  'chart-column': ChartColumn,
  check: Check,
  'chevron-down': ChevronDown,
  'chevron-left': ChevronLeft,
  'chevron-right': ChevronRight,
  'chevron-up': ChevronUp,
  clock: Clock,
  'cloud-check': CloudCheck,
  'cloud-rain': CloudRain,
  'cloud-upload': CloudUpload,
  copy: Copy,
  delete: Delete,
  download: Download,
  droplets: Droplets,
  ellipsis: Ellipsis,
  fence: Fence,
  'flask-conical': FlaskConical,
  funnel: Funnel,
  'heart-pulse': HeartPulse,
  house: House,
  image: ImageIcon,
  'image-off': ImageOff,
  info: Info,
  'land-plot': LandPlot,
  languages: Languages,
  layers: Layers,
  leaf: Leaf,
  'locate-fixed': LocateFixed,
  lock: Lock,
  'log-out': LogOut,
  mail: Mail,
  map: MapIcon,
  'map-pin': MapPin,
  'map-pin-off': MapPinOff,
  minus: Minus,
  'navigation-2': Navigation2,
  'notebook-text': NotebookText,
  'paw-print': PawPrint,
  pencil: Pencil,
  pill: Pill,
  plus: Plus,
  'redo-2': Redo2,
  'rotate-ccw': RotateCcw,
  ruler: Ruler,
  scale: Scale,
  scissors: Scissors,
  search: Search,
  settings: Settings,
  shapes: Shapes,
  'share-2': Share2,
  shovel: Shovel,
  snowflake: Snowflake,
  'spray-can': SprayCan,
  sprout: Sprout,
  stethoscope: Stethoscope,
  'sun-moon': SunMoon,
  syringe: Syringe,
  tag: Tag,
  thermometer: Thermometer,
  tractor: Tractor,
  trash: Trash,
  'tree-deciduous': TreeDeciduous,
  'trending-down': TrendingDown,
  'trending-up': TrendingUp,
  'triangle-alert': TriangleAlert,
  'undo-2': Undo2,
  user: User,
  users: Users,
  wallet: Wallet,
  'waves-horizontal': WavesHorizontal,
  wrench: Wrench,
  x: X,
  truffle: TruffleIcon,
};

export type IconName = keyof typeof ICONS;
