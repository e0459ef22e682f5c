"""A network that scores one tooth crop for decay, any lesion and a cavity, with its training."""

import numpy as np
from numpy.random import Generator
from torch import Tensor, nn
from torch.nn import functional
from torch.utils.data import default_collate

from .classifier_samples import TOOTH_LUMINANCE, Tooth, sample_crop
from .layers import ResidualBlock, build_convolution
from .optimization import optimize_model
from .photos import UNLABELLED

BATCH_SIZE = 96


class Classifier(nn.Module):
    def __init__(self) -> None:
        super().__init__()
        self.encoder = nn.Sequential(
            build_convolution(3, 24, stride=2, kernel_size=4),
            build_convolution(24, 40, stride=2),
            ResidualBlock(40),
            build_convolution(40, 64, stride=2),
            ResidualBlock(64),
        )
        self.label_head = nn.Sequential(
            build_convolution(64, 96, stride=2),
            ResidualBlock(96),
            nn.AdaptiveAvgPool2d(1),
            nn.Flatten(),
            nn.Dropout(0.2),
            nn.Linear(96, 3),
        )
        # An auxiliary task: it teaches the encoder where lesions are, and is not exported.
        self.mask_head = nn.Conv2d(64, 2, 1)

    def forward(self, pixels: Tensor) -> tuple[Tensor, Tensor]:
        """Maps float RGB crops of shape (batch, height, width, 3) to label and mask logits."""
        features = self.encoder(((pixels - TOOTH_LUMINANCE) / 50).permute(0, 3, 1, 2))
        return self.label_head(features), self.mask_head(features).permute(0, 2, 3, 1) - 3


def compute_labelled_loss(logits: Tensor, targets: Tensor) -> Tensor:
    is_labelled = targets != UNLABELLED
    return functional.binary_cross_entropy_with_logits(logits[is_labelled], targets[is_labelled])


def train_classifier(
    classifier: Classifier,
    teeth: list[Tooth],
    step_count: int,
    learning_rate: float,
    rng: Generator,
    degraded_count: int = 0,
) -> None:
    """The first degraded_count crops of each batch pass through degrade_crop."""
    sampling_weights = np.array([tooth.sampling_weight for tooth in teeth])
    sampling_weights /= sampling_weights.sum()

    def compute_batch_losses() -> dict[str, Tensor]:
        indices = rng.choice(len(teeth), BATCH_SIZE, p=sampling_weights)
        crops = [
            sample_crop(teeth[index], rng, is_degraded=position < degraded_count)
            for position, index in enumerate(indices)
        ]
        batch = default_collate(crops)
        label_logits, mask_logits = classifier(batch.pixels)
        return {
            "decay": compute_labelled_loss(label_logits[:, 0], batch.labels[:, 0]),
            "lesion": 0.5 * compute_labelled_loss(label_logits[:, 1], batch.labels[:, 1]),
            "cavity": compute_labelled_loss(label_logits[:, 2], batch.labels[:, 2]),
            "mask": 2 * compute_labelled_loss(mask_logits, batch.lesion_mask),
        }

    optimize_model(classifier, compute_batch_losses, step_count, learning_rate)
