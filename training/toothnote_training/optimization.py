"""The optimization loop shared by both models."""

import logging
from collections import defaultdict
from collections.abc import Callable

import torch
from torch import Tensor, nn

LOG_INTERVAL = 100
WARMUP_STEP_COUNT = 60
MOMENTUM = 0.9
KERNEL_WEIGHT_DECAY = 0.1

logger = logging.getLogger(__name__)


def orthogonalize_matrix(matrix: Tensor) -> Tensor:
    """Moves the singular values of matrix toward 1 by Newton-Schulz iteration."""
    matrix = matrix / (matrix.norm() + 1e-7)
    for _ in range(4):
        gram = matrix @ matrix.T
        matrix = torch.addmm(matrix, -4.775 * gram + 2.0315 * gram @ gram, matrix, beta=3.4445)
    return matrix


def apply_muon_update(kernel: Tensor, velocity: Tensor, learning_rate: float) -> None:
    """Muon in float32: torch.optim.Muon takes no 4D kernel and needs fast bfloat16."""
    assert kernel.grad is not None
    velocity.lerp_(kernel.grad, 1 - MOMENTUM)
    update = orthogonalize_matrix(kernel.grad.lerp(velocity, MOMENTUM).flatten(1))
    # This scale matches the root mean square of an AdamW update.
    step_size = learning_rate * 0.2 * max(update.shape) ** 0.5
    weights = kernel.detach().mul_(1 - learning_rate * KERNEL_WEIGHT_DECAY)
    weights.sub_(update.view(kernel.shape), alpha=step_size)


def optimize_model(
    model: nn.Module,
    compute_batch_losses: Callable[[], dict[str, Tensor]],
    step_count: int,
    peak_learning_rate: float,
) -> None:
    """Minimizes the sum of the losses, with Muon for 3x3 kernels and AdamW for the rest."""
    nn.utils.convert_conv2d_weight_memory_format(model, torch.channels_last).train()
    kernels = [weight for weight in model.parameters() if weight.shape[2:] == (3, 3)]
    others = [weight for weight in model.parameters() if weight.shape[2:] != (3, 3)]
    velocities = [torch.zeros_like(kernel) for kernel in kernels]
    adamw = torch.optim.AdamW(others, betas=(0.9, 0.99), weight_decay=0.01, fused=True)
    mean_losses: dict[str, float] = defaultdict(float)
    for step in range(1, step_count + 1):
        decay = 1.4 * (1 - step / step_count) + 0.01
        learning_rate = peak_learning_rate * min(step / WARMUP_STEP_COUNT, 1, decay)
        losses = compute_batch_losses()
        model.zero_grad()
        torch.autograd.backward(torch.stack(list(losses.values())).sum())
        adamw.param_groups[0]["lr"] = learning_rate
        adamw.step()
        for kernel, velocity in zip(kernels, velocities, strict=True):
            apply_muon_update(kernel, velocity, learning_rate)
        for name, loss in losses.items():
            mean_losses[name] += loss.item() / LOG_INTERVAL
        if step % LOG_INTERVAL == 0:
            summary = " ".join(f"{name}={loss:.3f}" for name, loss in mean_losses.items())
            logger.info("step %d/%d %s", step, step_count, summary)
            mean_losses.clear()
    model.eval()
