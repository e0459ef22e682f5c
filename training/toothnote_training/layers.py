"""Building blocks shared by both networks."""

from torch import Tensor, nn


def build_convolution(
    input_channels: int, output_channels: int, stride: int = 1, kernel_size: int = 3
) -> nn.Sequential:
    padding = (kernel_size - stride + 1) // 2
    return nn.Sequential(
        nn.Conv2d(input_channels, output_channels, kernel_size, stride, padding, bias=False),
        nn.BatchNorm2d(output_channels),
        nn.ReLU(inplace=True),
    )


class ResidualBlock(nn.Module):
    def __init__(self, channels: int) -> None:
        super().__init__()
        normalization = nn.BatchNorm2d(channels)
        nn.init.constant_(normalization.weight, 0.3)
        self.branch = nn.Sequential(
            build_convolution(channels, channels),
            nn.Conv2d(channels, channels, 3, padding=1, bias=False),
            normalization,
        )

    def forward(self, features: Tensor) -> Tensor:
        return nn.functional.relu(features + self.branch(features), inplace=True)
