import type {printing as english} from '../en/printing';
import type {ChineseStrings} from '../types';

export const printing: ChineseStrings<typeof english> = {
  title: '打印机设置',
  toggle: '打印小票',
  print: '打印',
  reprint: '补打',
  dismiss: '不打了',
  openSystemSettings: '去系统设置',
  printFailed: '打印失败',
  recordsAreSaved: '单都已保存，只是小票没打出来。',
  documentPrinted: '已打印：{{title}}',
  jobState: {
    queued: '排队中',
    printing: '打印中',
    done: '已打印',
    failed: '失败',
  },
  recordNotice: {
    queued: '小票正在排队',
    printing: '正在打印小票…',
    done: '小票已打印',
  },
  batch: {
    title: '批量打印',
    progress: '共 {{jobCount}} 张，已打 {{doneCount}} 张',
  },
  errors: {
    no_printer: '打印时还没选打印机，选好后请重试。',
    unreachable: '连不上打印机。看看是否开机，是否在附近或连着同一个 Wi-Fi。',
    bluetooth_off: '蓝牙没开，打开后再试。',
    bluetooth_denied:
      '档口账没有查找和连接蓝牙打印机的权限，请到系统设置里允许。',
    local_network_denied:
      '连不上打印机。看看是否开机，并到系统设置里允许档口账使用“本地网络”。',
    unsupported: '这个蓝牙设备不是支持的小票打印机，请换一台。',
    paper_out: '打印机没纸了，请换一卷。',
    cover_open: '打印机盖子开着，请盖好。',
    interrupted: '打印中断了，先看看打出来多少再重试。',
    job_not_stored: '本机存不下打印任务，请清理空间后重试。',
    event_not_stored: '小票已打印，但本机没能存进操作记录，请清理空间。',
  },
};
