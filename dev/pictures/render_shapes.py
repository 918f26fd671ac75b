"""Write a JPEG of rounded rectangles to standard output.

The only argument is JSON: {"width", "height", "scale", "shapes"}, with shapes as in rooms.ts.
"""

import json
import sys

from PIL import Image, ImageDraw

picture = json.loads(sys.argv[1])
scale = picture["scale"]
image = Image.new("RGB", (picture["width"] * scale, picture["height"] * scale))
draw = ImageDraw.Draw(image)
for x, y, width, height, radius, color in picture["shapes"]:
    box = (x * scale, y * scale, (x + width) * scale, (y + height) * scale)
    draw.rounded_rectangle(box, radius * scale, fill=color)
image.save(sys.stdout.buffer, "JPEG", quality=80)
