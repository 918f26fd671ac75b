/** `smallIcon` names a drawable in android/app/src/main/res. */
export const ANDROID_NOTIFICATION_STYLE = {
  smallIcon: 'ic_notification',
  color: '#2463EB',
};
