"""A center-heatmap tooth detector with box, tooth type, jaw and view heads."""

from typing import NamedTuple

import torch
from torch import Tensor, nn
from torch.nn import functional

from .detector_samples import GRID_HEIGHT, GRID_WIDTH
from .layers import ResidualBlock, build_convolution
from .photos import TOOTH_TYPES

# Heatmap, center offset, log size, tooth type, jaw.
HEAD_CHANNELS = [1, 2, 2, len(TOOTH_TYPES), 1]


class DetectorOutput(NamedTuple):
    """Dense outputs have shape (batch, row, column, ...). Boxes are corners in grid cells."""

    heatmap_logits: Tensor
    boxes: Tensor
    type_logits: Tensor
    jaw_logits: Tensor
    view_logits: Tensor


class Detector(nn.Module):
    def __init__(self) -> None:
        super().__init__()
        self.encoder_8 = nn.Sequential(
            build_convolution(3, 32, stride=4, kernel_size=4),
            build_convolution(32, 48, stride=2),
            ResidualBlock(48),
        )
        self.encoder_16 = nn.Sequential(build_convolution(48, 96, stride=2), ResidualBlock(96))
        self.encoder_32 = nn.Sequential(
            build_convolution(96, 128, stride=2), ResidualBlock(128), ResidualBlock(128)
        )
        self.view_head = nn.Linear(256, 4)
        self.lateral_32 = build_convolution(128, 96, kernel_size=1)
        self.decoder_16 = build_convolution(96, 64)
        self.lateral_8 = build_convolution(48, 64, kernel_size=1)
        self.decoder_8 = nn.Sequential(build_convolution(64, 48), build_convolution(48, 64))
        # Each stride-8 cell predicts four stride-4 cells, which avoids stride-4 convolutions.
        projection = nn.Conv2d(64, 4 * sum(HEAD_CHANNELS), 1)
        nn.init.normal_(projection.weight, std=0.01)
        self.dense_head = nn.Sequential(projection, nn.PixelShuffle(2))

    def forward(self, pixels: Tensor) -> DetectorOutput:
        """pixels is uint8 RGB of shape (batch, height, width, 3)."""
        image = pixels.float().permute(0, 3, 1, 2).contiguous()
        # Per-channel standardization cancels exposure and white balance.
        image = image - image.mean((2, 3), keepdim=True)
        image = image / (image.square().mean((2, 3), keepdim=True) + 16).sqrt()
        features_8 = self.encoder_8(image)
        features_16 = self.encoder_16(features_8)
        features_32 = self.encoder_32(features_16)
        pooled = torch.cat([features_32.mean((2, 3)), features_32.amax((2, 3)) / 4], dim=1)
        decoded = functional.interpolate(self.lateral_32(features_32), scale_factor=2)
        decoded = functional.interpolate(self.decoder_16(decoded + features_16), scale_factor=2)
        dense = self.dense_head(self.decoder_8(decoded + self.lateral_8(features_8)))
        heatmap, offsets, log_sizes, types, jaws = dense.permute(0, 2, 3, 1).split(HEAD_CHANNELS, 3)
        cells = torch.meshgrid(torch.arange(GRID_WIDTH), torch.arange(GRID_HEIGHT), indexing="xy")
        centers = torch.stack(cells, dim=2) + 0.5 + offsets
        half_sizes = 3 * log_sizes.contiguous().exp()
        boxes = torch.cat([centers - half_sizes, centers + half_sizes], dim=3)
        # The offset of -4 is the prior log-odds that a cell is a tooth center.
        return DetectorOutput(
            heatmap[..., 0] - 4, boxes, types, jaws[..., 0], self.view_head(pooled)
        )
