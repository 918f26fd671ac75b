"""The application on a disk that a test can fill. Mounting a small one would need privileges."""

import errno
import os
import stat

from nitida.app import create_app

FULL_DISK_FLAG_NAME = "disk-is-full"


def create_app_with_fillable_disk():
    """While the flag file exists, a file keeps half of its bytes and its fsync raises ENOSPC."""
    app = create_app()
    flag_path = app.state.resources.settings.photo_directory / FULL_DISK_FLAG_NAME
    real_fsync = os.fsync

    def fsync_unless_full(descriptor):
        status = os.fstat(descriptor)
        if stat.S_ISREG(status.st_mode) and flag_path.exists():
            os.ftruncate(descriptor, status.st_size // 2)
            raise OSError(errno.ENOSPC, os.strerror(errno.ENOSPC))
        real_fsync(descriptor)

    os.fsync = fsync_unless_full
    return app
