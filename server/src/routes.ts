import type { Context } from './context.js';
import { registerAccountRoutes } from './modules/account/account.router.js';
import { registerAnalysisRoutes } from './modules/analysis/analysis.router.js';
import { registerAnnouncementRoutes } from './modules/announcement/announcement.router.js';
import { registerAttendanceRoutes } from './modules/attendance/attendance.router.js';
import { registerAuthRoutes } from './modules/auth/auth.router.js';
import { registerFeedbackRoutes } from './modules/feedback/feedback.router.js';
import { registerGameRoutes } from './modules/game/game.router.js';
import { registerGroupRoutes } from './modules/group/group.router.js';
import { registerGuestRoutes } from './modules/guest/guest.router.js';
import { registerHealthRoutes } from './modules/health/health.router.js';
import { registerLeagueRoutes } from './modules/league/league.router.js';
import { registerMembershipRoutes } from './modules/membership/membership.router.js';
import { registerPlanningRoutes } from './modules/planning/planning.router.js';
import { registerPremiumRoutes } from './modules/premium/premium.router.js';
import { registerRankingRoutes } from './modules/ranking/ranking.router.js';
import { registerSessionRoutes } from './modules/session/session.router.js';
import type { Router } from './plugins/router.js';

export function registerRoutes(router: Router, context: Context): void {
  registerHealthRoutes(router, context);
  registerAuthRoutes(router, context);
  registerAccountRoutes(router, context);
  registerPremiumRoutes(router, context);
  registerAnalysisRoutes(router, context);
  registerAnnouncementRoutes(router, context);
  registerFeedbackRoutes(router, context);
  registerGroupRoutes(router, context);
  registerMembershipRoutes(router, context);
  registerGuestRoutes(router, context);
  registerSessionRoutes(router, context);
  registerAttendanceRoutes(router, context);
  registerGameRoutes(router, context);
  registerPlanningRoutes(router, context);
  registerLeagueRoutes(router, context);
  registerRankingRoutes(router, context);
}
